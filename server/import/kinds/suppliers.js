import {
  createSupplier,
  updateSupplier,
} from "@drumside/domain/buying/supplier.js";
import { createLeadTimeParser } from "../cells/leadTimeType.js";
import {
  createEmailParser,
  createPhoneParser,
  createTextParser,
} from "../cells/textTypes.js";
import { definePlanByKey } from "../plan/planByKey.js";
import { ARCHIVED_FIELD } from "./commonFields.js";

export const SUPPLIER_HEADERS =
  "supplier, supplier name, importer, importer name, vendor, seller, trader";

export const supplierImport = {
  fields: {
    name: {
      label: "Name",
      headers: `${SUPPLIER_HEADERS}, company name, company`,
      hints: /\b(name|company)$/,
      cellPattern: /\p{L}/u,
      createParser: createTextParser,
      isRequired: true,
      isKey: true,
      isTitle: true,
    },
    email: {
      label: "E-mail",
      headers: "e-mail address, mail",
      createParser: createEmailParser,
    },
    phone: {
      label: "Phone",
      headers: "phone number, telephone, tel, mobile",
      createParser: createPhoneParser,
    },
    leadTimeDays: {
      label: "Lead time days",
      headers: "lead time, lead time weeks, delivery time, delivery days",
      createParser: createLeadTimeParser,
    },
    isArchived: ARCHIVED_FIELD,
  },
  planRows: definePlanByKey({
    keyName: "nameKey",
    create: createSupplier,
    update: updateSupplier,
  }),
};
