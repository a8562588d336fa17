import { defineColumn } from "../../../components/table/columns.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ListScreen from "./ListScreen.js";

const LAYOUT = {
  columns: [
    defineColumn("Name", ({ name }) => name, { flex: 1.7 }),
    defineColumn("Code", ({ code }) => code),
    defineColumn("E-mail", ({ email }) => email, { flex: 2.4 }),
    defineColumn("Phone", ({ phone }) => phone, { flex: 1.4 }),
    defineColumn("Address", ({ address }) => address, { flex: 1.8 }),
  ],
  describeCard: ({ name, code, email, phone }) => ({
    title: name,
    subtitle: joinDetails(code, email ?? phone),
  }),
};

const getLayout = () => LAYOUT;

export default function CustomerTableScreen() {
  return (
    <ListScreen
      kind="customers"
      title="Customers"
      icon="storefront-outline"
      searchPlaceholder="Name or contact"
      createLayout={getLayout}
      addLabel="New customer"
      recordRouteName="CustomerEditor"
      idParam="customerId"
    />
  );
}
