import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import { useMemo } from "react";
import EmptyState from "../../components/EmptyState.js";
import MenuRow from "../../components/MenuRow.js";
import RowsCard from "../../components/RowsCard.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { useHasAdminAccess } from "../backOffice/useHasAdminAccess.js";
import { createRecordSearch } from "./createRecordSearch.js";

/** The device's records of every kind that match `query`. */
export default function SearchResults({ query }) {
  const format = useFormat();
  const tables = useWorkspace((state) => state.tables);
  const hasAdminAccess = useHasAdminAccess();
  const searchRecords = useMemo(
    () => createRecordSearch(tables, { hasAdminAccess }),
    [tables, hasAdminAccess],
  );
  const sections = searchRecords(query);
  if (sections.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Nothing matches"
        message={`Try a name, a number or a code. Orders and paid invoices older than ${RETENTION_DAYS} days are under their customer.`}
      />
    );
  }
  return sections.map(({ title, records, describeRow }) => (
    <RowsCard
      key={title}
      title={title}
      items={records}
      renderRow={(record) => (
        <MenuRow key={record.id} {...describeRow(record, format)} />
      )}
    />
  ));
}
