import { searchCustomers } from "@drumside/domain/customers/customer.js";
import { searchLots } from "@drumside/domain/inventory/lot.js";
import {
  getProductLabel,
  searchProducts,
} from "@drumside/domain/products/product.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import PickerSheet from "../components/sheet/PickerSheet.js";
import { useFormat } from "./useFormat.js";
import { useSheet } from "./useSheet.js";
import { useWorkspace } from "./useWorkspace.js";

const PICKERS = {
  customers: {
    placeholder: "Name or code",
    searchItems: searchCustomers,
    describeRecord: ({ name, code }) => ({ title: name, subtitle: code }),
  },
  products: {
    placeholder: "Name or SKU",
    searchItems: searchProducts,
    describeRecord: (product, { formatMoney }) => ({
      title: getProductLabel(product),
      subtitle: product.sku,
      value: formatMoney(product.unitPrice),
    }),
  },
  lots: {
    placeholder: "Code or origin",
    searchItems: searchLots,
    describeRecord: (lot, { formatWeight }) => ({
      title: lot.code,
      subtitle: lot.origin,
      value: formatWeight(lot.onHandKg),
    }),
  },
};

/**
 * A picker of unarchived customers, products or lots. `isEligible` narrows the
 * choice, and other options override the props of the PickerSheet.
 */
export function useRecordPicker(
  kind,
  { isEligible = () => true, ...sheetProps } = {},
) {
  const openSheet = useSheet();
  const format = useFormat();
  const { list, byId } = useWorkspace(({ tables }) => tables[kind]);
  const { describeRecord, ...pickerProps } = PICKERS[kind];
  const describeItem = (record) => describeRecord(record, format);

  return {
    getLabel: (id) =>
      byId.has(id) ? describeItem(byId.get(id)).title : undefined,
    pickItem: () =>
      openSheet(PickerSheet, {
        title: `Choose a ${RECORD_NOUNS[kind]}`,
        noun: kind,
        items: list.filter(
          (record) => !record.isArchived && isEligible(record),
        ),
        describeItem,
        ...pickerProps,
        ...sheetProps,
      }),
  };
}
