import { z } from "zod";
import { MAX_ADDRESS_LENGTH, MAX_CODE_LENGTH } from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import { findLatestTime } from "../values/dates.js";
import {
  createNullableTextSchema,
  createTextSchema,
  emailSchema,
} from "../values/schemas.js";
import { createSearch } from "../values/search.js";

export const { create: createCustomer, update: updateCustomer } =
  defineRecordCommands({
    name: "Customer",
    kind: "customers",
    path: "/customers",
    fields: {
      name: createTextSchema("Name"),
      code: createTextSchema("Code", MAX_CODE_LENGTH),
      email: createNullableTextSchema("E-mail").pipe(emailSchema.nullable()),
      phone: createNullableTextSchema("Phone", MAX_CODE_LENGTH),
      address: createNullableTextSchema("Address", MAX_ADDRESS_LENGTH),
      isArchived: z.boolean(),
    },
    defaults: { email: null, phone: null, address: null, isArchived: false },
    codeField: "code",
    finalizeRecord: (customer, { roastery, at }) => ({
      ...customer,
      roasteryId: roastery.id,
      updatedAt: findLatestTime([customer.updatedAt, at]),
    }),
    getLabel: (customer) => customer.name,
  });

export const searchCustomers = createSearch((customer) => [
  customer.name,
  customer.code,
]);
