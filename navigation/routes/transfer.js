import ExportScreen from "../../screens/transfer/ExportScreen.js";
import ImportScreen from "../../screens/transfer/Import/ImportScreen.js";

export const TRANSFER_ROUTES = {
  Import: { component: ImportScreen, path: "import" },
  Export: { component: ExportScreen, path: "export" },
};
