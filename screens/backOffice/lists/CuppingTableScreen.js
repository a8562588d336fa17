import { CUPPING_FORMS } from "@drumside/domain/quality/cuppingForms.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../../components/table/columns.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ListScreen from "./ListScreen.js";
import { defineQualityColumns } from "./qualityColumns.js";

function createLayout({ format, lots }) {
  const { lotColumn, dateColumn } = defineQualityColumns({ format, lots });
  return {
    columns: [
      lotColumn,
      dateColumn,
      defineColumn("Cupper", ({ cupper }) => cupper, { flex: 1.4 }),
      defineColumn("Form", ({ form }) => CUPPING_FORMS[form].label),
      defineColumn("Notes", ({ notes }) => notes, { flex: 3 }),
      defineNumberColumn("Score", ({ score }) => score, format.formatNumber),
    ],
    describeCard: (cupping) => ({
      title: lotColumn.getText(cupping),
      value: format.formatNumber(cupping.score),
      subtitle: joinDetails(format.formatDate(cupping.date), cupping.cupper),
    }),
  };
}

export default function CuppingTableScreen() {
  return (
    <ListScreen
      kind="cuppings"
      title="Cuppings"
      icon="cafe-outline"
      searchPlaceholder="Lot, cupper or notes"
      createLayout={createLayout}
      addLabel="New cupping"
      newRouteName="CuppingSessionEditor"
      recordRouteName="CuppingResult"
      idParam="cuppingId"
    />
  );
}
