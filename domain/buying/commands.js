import { callOffBags, cancelCallOff, updateCallOff } from "./callOff.js";
import { createContract, updateContract } from "./contract.js";
import { receiveCallOff, undoReceiveCallOff } from "./receiveCallOff.js";
import { createSupplier, updateSupplier } from "./supplier.js";

export const BUYING_COMMANDS = [
  callOffBags,
  cancelCallOff,
  createContract,
  createSupplier,
  receiveCallOff,
  undoReceiveCallOff,
  updateCallOff,
  updateContract,
  updateSupplier,
];
