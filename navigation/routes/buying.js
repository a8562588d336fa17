import BuyingScreen from "../../screens/buying/Buying/BuyingScreen.js";
import ContractDetailScreen from "../../screens/buying/ContractDetail/ContractDetailScreen.js";
import ContractEditorScreen from "../../screens/buying/ContractEditorScreen.js";
import ContractTableScreen from "../../screens/buying/ContractTableScreen.js";
import SupplierEditorScreen from "../../screens/buying/SupplierEditorScreen.js";
import SupplierTableScreen from "../../screens/buying/SupplierTableScreen.js";

export const BUYING_ROUTES = {
  Buying: { component: BuyingScreen, path: "buying" },
  ContractTable: { component: ContractTableScreen, path: "contracts" },
  ContractDetail: {
    component: ContractDetailScreen,
    path: "contracts/:contractId",
  },
  ContractEditor: { component: ContractEditorScreen, path: "contract-editor" },
  SupplierTable: { component: SupplierTableScreen, path: "suppliers" },
  SupplierEditor: { component: SupplierEditorScreen, path: "supplier-editor" },
};
