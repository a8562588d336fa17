import { formatCount } from "@drumside/domain/values/formatCount.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../components/table/columns.js";
import { joinDetails } from "../../utils/joinDetails.js";
import ListScreen from "../backOffice/lists/ListScreen.js";

const formatDays = (dayCount) => formatCount(dayCount, "day");

const createLayout = () => ({
  columns: [
    defineColumn("Name", ({ name }) => name, { flex: 2 }),
    defineColumn("E-mail", ({ email }) => email, { flex: 2 }),
    defineColumn("Phone", ({ phone }) => phone, { flex: 1.4 }),
    defineNumberColumn(
      "Lead time",
      ({ leadTimeDays }) => leadTimeDays,
      formatDays,
    ),
  ],
  describeCard: ({ name, email, phone, leadTimeDays }) => ({
    title: name,
    subtitle: joinDetails(
      leadTimeDays === null
        ? "No lead time"
        : `Delivers in ${formatDays(leadTimeDays)}`,
      email,
      phone,
    ),
  }),
});

export default function SupplierTableScreen() {
  return (
    <ListScreen
      kind="suppliers"
      title="Suppliers"
      icon="business-outline"
      searchPlaceholder="Name"
      createLayout={createLayout}
      addLabel="New supplier"
      recordRouteName="SupplierEditor"
      idParam="supplierId"
    />
  );
}
