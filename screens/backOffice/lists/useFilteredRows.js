import { createSearch } from "@drumside/domain/values/search.js";
import { useMemo, useState } from "react";
import { useRouteChoice } from "../../../hooks/useRouteChoice.js";

/** Searches the text columns. `filters` maps each chip's label to its predicate. */
export function useFilteredRows(records, columns, filters) {
  const [query, setQuery] = useState("");
  const [filterLabel, setFilterLabel] = useRouteChoice(
    "filter",
    Object.keys(filters),
  );

  const searchRecords = useMemo(() => {
    const textColumns = columns.filter((column) => !column.isNumeric);
    return createSearch((record) =>
      textColumns.map((column) => column.getText(record)),
    );
  }, [columns]);

  const options = useMemo(() => {
    const matches = searchRecords(records, query);
    return Object.entries(filters).map(([label, isIncluded]) => {
      const rows = matches.filter(isIncluded);
      return { value: label, label, count: rows.length, rows };
    });
  }, [searchRecords, records, query, filters]);

  return {
    rows: options.find(({ value }) => value === filterLabel).rows,
    setQuery,
    chipProps: { options, value: filterLabel, onChange: setFilterLabel },
  };
}
