import MenuCard from "../../components/MenuCard.js";
import StackScreen from "../../components/screen/StackScreen.js";
import FirstRunList from "./FirstRunList.js";
import { useHasAdminAccess } from "./useHasAdminAccess.js";

const defineLink = (title, icon, routeName) => ({ title, icon, routeName });

const RECORD_LINKS = [
  defineLink("Customers", "storefront-outline", "CustomerTable"),
  defineLink("Products", "pricetag-outline", "ProductTable"),
  defineLink("Green lots", "leaf-outline", "LotTable"),
  defineLink("Coffees", "flame-outline", "Coffees"),
  defineLink("Cuppings", "cafe-outline", "CuppingTable"),
  defineLink("Analyses", "flask-outline", "AnalysisTable"),
];

const FILE_LINKS = [
  defineLink("Import", "cloud-upload-outline", "Import"),
  defineLink("Export", "download-outline", "Export"),
  defineLink("Labels", "qr-code-outline", "Labels"),
];

const ADMIN_LINKS = [
  defineLink("Team", "people-outline", "Team"),
  defineLink("Delivery charge", "car-outline", "DeliveryCharge"),
  defineLink("Settings", "settings-outline", "Settings"),
];

export default function BackOfficeScreen() {
  const hasAdminAccess = useHasAdminAccess();
  return (
    <StackScreen title="Back office">
      <FirstRunList />
      <MenuCard links={RECORD_LINKS} />
      <MenuCard links={FILE_LINKS} />
      {hasAdminAccess && <MenuCard links={ADMIN_LINKS} />}
    </StackScreen>
  );
}
