import { CUSTOMER_FORM } from "../../components/records/customerForm.js";
import { LOT_FORM } from "../../components/records/lotForm.js";
import NewRecordSheet from "../../components/records/NewRecordSheet.js";
import { PRODUCT_FORM } from "../../components/records/productForm.js";
import { SUPPLIER_FORM } from "../../components/records/supplierForm.js";
import { ANALYSIS_FORM } from "../../screens/backOffice/editors/analysisForm.js";
import BagSheet from "../../screens/bagging/BagSheet.js";
import ShelfLifeSheet from "../../screens/bagging/ShelfLifeSheet.js";
import CallOffSheet from "../../screens/buying/CallOffSheet.js";
import ReceiveSheet from "../../screens/buying/ReceiveSheet.js";
import CustomerPriceSheet from "../../screens/customers/CustomerPriceSheet.js";
import InteractionSheet from "../../screens/customers/InteractionSheet.js";
import DeliveredSheet from "../../screens/delivery/DeliveredSheet.js";
import RoundSheet from "../../screens/delivery/RoundSheet.js";
import UndeliveredSheet from "../../screens/delivery/UndeliveredSheet.js";
import AdjustSheet from "../../screens/inventory/AdjustSheet.js";
import CorrectCostSheet from "../../screens/inventory/cost/CorrectCostSheet.js";
import OpeningStockSheet from "../../screens/inventory/OpeningStockSheet.js";
import CountSheet from "../../screens/inventory/StockCount/CountSheet.js";
import PaymentSheet from "../../screens/invoices/PaymentSheet.js";
import PackingSheet from "../../screens/orders/packing/PackingSheet.js";
import StateBatchesSheet from "../../screens/orders/packing/StateBatchesSheet.js";
import EntryCorrectionSheet from "../../screens/roasting/BatchDetail/EntryCorrectionSheet.js";
import ShelfChangeSheet from "../../screens/roasting/BatchDetail/ShelfChangeSheet.js";
import MixSheet from "../../screens/roasting/blends/MixSheet.js";
import NewCoffeeSheet from "../../screens/roasting/Coffees/NewCoffeeSheet.js";
import OpeningBatchSheet from "../../screens/roasting/OpeningBatchSheet.js";
import ProductionOrderSheet from "../../screens/roasting/ProductionOrderSheet.js";
import DayQuantitySheet from "../../screens/standing/ThisWeek/DayQuantitySheet.js";
import CountCorrectionSheet from "../../screens/sync/CountCorrectionSheet.js";

/**
 * The sheets that reopen with their input after a restart or a new sign-in. Their
 * props must be JSON values, and their names are stored on devices.
 */
export const FORM_SHEETS = {
  AdjustSheet,
  BagSheet,
  CallOffSheet,
  CorrectCostSheet,
  CountCorrectionSheet,
  CountSheet,
  CustomerPriceSheet,
  EntryCorrectionSheet,
  DayQuantitySheet,
  DeliveredSheet,
  InteractionSheet,
  MixSheet,
  NewCoffeeSheet,
  NewRecordSheet,
  OpeningBatchSheet,
  OpeningStockSheet,
  PackingSheet,
  PaymentSheet,
  ProductionOrderSheet,
  ReceiveSheet,
  RoundSheet,
  ShelfChangeSheet,
  ShelfLifeSheet,
  UndeliveredSheet,
  StateBatchesSheet,
};

/** The values of a sheet's `definition` prop, which is stored by its command. */
export const RECORD_FORMS = [
  ANALYSIS_FORM,
  CUSTOMER_FORM,
  LOT_FORM,
  PRODUCT_FORM,
  SUPPLIER_FORM,
];
