import { z } from "zod";
import { MAX_CODE_LENGTH, MAX_LEAD_TIME_DAYS } from "../limits.js";
import { defineRecordCommands } from "../records/recordCommands.js";
import {
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  emailSchema,
} from "../values/schemas.js";
import { createSearch } from "../values/search.js";

export const { create: createSupplier, update: updateSupplier } =
  defineRecordCommands({
    name: "Supplier",
    kind: "suppliers",
    path: "/suppliers",
    fields: {
      name: createTextSchema("Name"),
      email: createNullableTextSchema("E-mail").pipe(emailSchema.nullable()),
      phone: createNullableTextSchema("Phone", MAX_CODE_LENGTH),
      leadTimeDays: createIntegerSchema("Lead time", {
        min: 0,
        max: MAX_LEAD_TIME_DAYS,
      }).nullable(),
      isArchived: z.boolean(),
    },
    defaults: {
      email: null,
      phone: null,
      leadTimeDays: null,
      isArchived: false,
    },
    codeField: "name",
    getLabel: (supplier) => supplier.name,
  });

export const searchSuppliers = createSearch(({ name }) => [name]);
