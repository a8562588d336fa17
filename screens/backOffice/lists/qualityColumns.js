import { defineColumn } from "../../../components/table/columns.js";

/** The columns that the cupping and analysis tables both start with. */
export function defineQualityColumns({ format, lots }) {
  return {
    lotColumn: defineColumn(
      "Lot",
      ({ lotId }) => lots.byId.get(lotId)?.code ?? null,
      { flex: 1.2 },
    ),
    dateColumn: defineColumn("Date", ({ date }) => date, {
      flex: 1.2,
      formatValue: format.formatCalendarDate,
    }),
  };
}
