import { createLeadTimeParser } from "../cells/leadTimeType.js";
import { createCountParser } from "../cells/numberTypes.js";
import { createCodeParser } from "../cells/textTypes.js";

export const BAG_IMPORT_FIELDS = {
  ean: {
    label: "Barcode",
    headers: "ean, ean 13, upc, gtin",
    createParser: createCodeParser,
    isRare: true,
  },
  minBagCount: {
    label: "Bags to keep",
    headers: "keep, minimum bags",
    createParser: createCountParser,
    isRare: true,
  },
  shelfLifeDays: {
    label: "Shelf life in days",
    headers: "shelf life",
    createParser: createLeadTimeParser,
    isRare: true,
  },
};
