import CallOffSheet from "../../buying/CallOffSheet.js";
import ReceiveSheet from "../../buying/ReceiveSheet.js";
import { createScreenOpener, createSheetOpener } from "./openers.js";

export const BUYING_EDITORS = {
  callOffBags: createSheetOpener(CallOffSheet, "contractId"),
  cancelCallOff: null,
  createContract: createScreenOpener("ContractEditor"),
  createSupplier: createScreenOpener("SupplierEditor"),
  receiveCallOff: createSheetOpener(ReceiveSheet, "callOffId"),
  undoReceiveCallOff: null,
  updateCallOff: createSheetOpener(CallOffSheet, "callOffId"),
  updateContract: createScreenOpener("ContractEditor", "contractId"),
  updateSupplier: createScreenOpener("SupplierEditor", "supplierId"),
};
