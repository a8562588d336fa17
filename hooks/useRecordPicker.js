import { searchSuppliers } from "@drumside/domain/buying/supplier.js";
import { searchCustomers } from "@drumside/domain/customers/customer.js";
import { isExpectedLot, searchLots } from "@drumside/domain/inventory/lot.js";
import {
  formatProductPrice,
  getProductLabel,
  searchProducts,
} from "@drumside/domain/products/product.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { use } from "react";
import { CUSTOMER_FORM } from "../components/records/customerForm.js";
import { LOT_FORM } from "../components/records/lotForm.js";
import NewRecordSheet from "../components/records/NewRecordSheet.js";
import {
  PRODUCT_FORM,
  USUAL_PACK_UNITS,
} from "../components/records/productForm.js";
import { SUPPLIER_FORM } from "../components/records/supplierForm.js";
import PickerSheet from "../components/sheet/PickerSheet.js";
import { useFormat } from "./useFormat.js";
import { useSheet } from "./useSheet.js";
import { useRoastery, useWorkspace, WorkspaceContext } from "./useWorkspace.js";

const PICKERS = {
  customers: {
    placeholder: "Name or code",
    searchItems: searchCustomers,
    formDefinition: CUSTOMER_FORM,
    getInitialFields: (name) => ({ name }),
    describeRecord: ({ name, code }) => ({ title: name, subtitle: code }),
  },
  products: {
    placeholder: "Name or SKU",
    searchItems: searchProducts,
    formDefinition: PRODUCT_FORM,
    getInitialFields: (name, { weightUnit }) => ({
      name,
      unit: USUAL_PACK_UNITS[weightUnit],
    }),
    describeRecord: (product, format) => ({
      title: getProductLabel(product),
      subtitle: product.sku,
      value: formatProductPrice(product, format),
    }),
  },
  suppliers: {
    placeholder: "Name",
    searchItems: searchSuppliers,
    formDefinition: SUPPLIER_FORM,
    getInitialFields: (name) => ({ name }),
    describeRecord: ({ name }) => ({ title: name }),
  },
  lots: {
    placeholder: "Code or origin",
    searchItems: searchLots,
    formDefinition: LOT_FORM,
    getInitialFields: (code, { today }) => ({ code, arrivedAt: today }),
    describeRecord: (lot, { formatWeight, today }) => ({
      title: lot.code,
      subtitle: lot.origin,
      value: isExpectedLot(lot, today)
        ? "Expected"
        : formatWeight(lot.onHandKg),
    }),
  },
};

/**
 * A picker of unarchived records of one kind. `isEligible` narrows the
 * choice, and other options override the props of the PickerSheet. Without
 * `isEligible` or `items`, a record can also be created in the picker.
 */
export function useRecordPicker(kind, { isEligible, ...sheetProps } = {}) {
  const openSheet = useSheet();
  const format = useFormat();
  const { weightUnit } = useRoastery();
  // Reading `list` sorts the table, so that waits until the picker opens.
  const table = useWorkspace(({ tables }) => tables[kind]);
  const { byId } = table;
  const workspaceStore = use(WorkspaceContext);
  const { describeRecord, formDefinition, getInitialFields, ...pickerProps } =
    PICKERS[kind];
  const noun = RECORD_NOUNS[kind];
  const canCreate = !isEligible && !sheetProps.items;
  const { describeItem = (record) => describeRecord(record, format) } =
    sheetProps;

  async function createRecord(searchText) {
    const id = await openSheet(NewRecordSheet, {
      definition: formDefinition,
      noun,
      initialFields: getInitialFields(searchText, {
        today: format.today,
        weightUnit,
      }),
    });
    return workspaceStore.getState().records.get(kind, id);
  }

  return {
    getLabel: (id) =>
      byId.has(id) ? describeItem(byId.get(id)).title : undefined,
    pickItem: () =>
      openSheet(PickerSheet, {
        title: `Choose a ${noun}`,
        noun: kind,
        items: table.list.filter(
          (record) => !record.isArchived && (!isEligible || isEligible(record)),
        ),
        describeItem,
        createAction: canCreate
          ? { label: `New ${noun}`, create: createRecord }
          : undefined,
        ...pickerProps,
        ...sheetProps,
      }),
  };
}
