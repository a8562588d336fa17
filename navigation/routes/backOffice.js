import BackOfficeScreen from "../../screens/backOffice/BackOfficeScreen.js";
import CuppingEditorScreen from "../../screens/backOffice/cupping/CuppingEditorScreen.js";
import CuppingSessionEditorScreen from "../../screens/backOffice/cupping/CuppingSessionEditorScreen.js";
import AnalysisEditorScreen from "../../screens/backOffice/editors/AnalysisEditorScreen.js";
import CustomerEditorScreen from "../../screens/backOffice/editors/CustomerEditorScreen.js";
import LotEditorScreen from "../../screens/backOffice/editors/LotEditorScreen.js";
import ProductEditorScreen from "../../screens/backOffice/editors/ProductEditorScreen.js";
import AnalysisTableScreen from "../../screens/backOffice/lists/AnalysisTableScreen.js";
import CuppingTableScreen from "../../screens/backOffice/lists/CuppingTableScreen.js";
import CustomerTableScreen from "../../screens/backOffice/lists/CustomerTableScreen.js";
import LotTableScreen from "../../screens/backOffice/lists/LotTableScreen.js";
import ProductTableScreen from "../../screens/backOffice/lists/ProductTableScreen.js";
import InvitationScreen from "../../screens/backOffice/team/InvitationScreen.js";
import MemberEditorScreen from "../../screens/backOffice/team/MemberEditorScreen.js";
import SettingsScreen from "../../screens/backOffice/team/SettingsScreen.js";
import TeamScreen from "../../screens/backOffice/team/TeamScreen.js";
import CuppingDetailScreen from "../../screens/quality/CuppingDetailScreen.js";

export const BACK_OFFICE_ROUTES = {
  BackOffice: { component: BackOfficeScreen, path: "back-office" },
  CustomerTable: {
    component: CustomerTableScreen,
    path: "back-office/customers",
  },
  ProductTable: { component: ProductTableScreen, path: "back-office/products" },
  LotTable: { component: LotTableScreen, path: "back-office/lots" },
  CuppingTable: { component: CuppingTableScreen, path: "back-office/cuppings" },
  AnalysisTable: {
    component: AnalysisTableScreen,
    path: "back-office/analyses",
  },
  CustomerEditor: { component: CustomerEditorScreen, path: "customer-editor" },
  ProductEditor: { component: ProductEditorScreen, path: "product-editor" },
  LotEditor: { component: LotEditorScreen, path: "lot-editor" },
  AnalysisEditor: { component: AnalysisEditorScreen, path: "analysis-editor" },
  CuppingSessionEditor: {
    component: CuppingSessionEditorScreen,
    path: "cupping-session-editor",
  },
  CuppingResult: {
    component: CuppingDetailScreen,
    path: "back-office/cuppings/:cuppingId",
  },
  CuppingEditor: {
    component: CuppingEditorScreen,
    path: "cupping-editor/:cuppingId",
  },
  Team: { component: TeamScreen, path: "team" },
  MemberEditor: { component: MemberEditorScreen, path: "team/:userId" },
  Invitation: { component: InvitationScreen, path: "invitation" },
  Settings: { component: SettingsScreen, path: "settings" },
};
