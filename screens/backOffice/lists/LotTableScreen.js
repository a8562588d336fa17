import { getOnHandKg } from "@drumside/domain/inventory/lot.js";
import { convertPriceFromKg } from "@drumside/domain/values/pricePerWeight.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../../components/table/columns.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import LotPills from "../../inventory/LotPills.js";
import ListScreen from "./ListScreen.js";

const createLayout = ({ format, roastery: { weightUnit } }) => ({
  columns: [
    defineColumn("Code", (lot) => lot.code),
    defineColumn("Origin", (lot) => lot.origin),
    defineColumn("Producer", (lot) => lot.producer, { flex: 1.6 }),
    defineColumn("Process", (lot) => lot.process),
    defineColumn("Arrival", (lot) => lot.arrivedAt, {
      flex: 1.15,
      formatValue: format.formatCalendarDate,
    }),
    defineNumberColumn(
      `Cost/${weightUnit}`,
      (lot) => lot.costPerKg && convertPriceFromKg(lot.costPerKg, weightUnit),
      format.formatMoney,
    ),
    defineNumberColumn(
      "On hand",
      (lot) => getOnHandKg(lot, format.today),
      format.formatWeight,
    ),
  ],
  describeCard: (lot) => ({
    title: lot.code,
    value: format.formatWeight(getOnHandKg(lot, format.today)),
    subtitle: joinDetails(lot.origin, lot.producer, lot.process),
  }),
});

const Pills = ({ record }) => <LotPills lot={record} />;

export default function LotTableScreen() {
  return (
    <ListScreen
      kind="lots"
      title="Green lots"
      icon="leaf-outline"
      searchPlaceholder="Code or origin"
      createLayout={createLayout}
      Pills={Pills}
      addLabel="New lot"
      recordRouteName="LotEditor"
      idParam="lotId"
    />
  );
}
