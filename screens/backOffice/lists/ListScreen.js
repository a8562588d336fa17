import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import Button from "../../../components/Button.js";
import ChipRow from "../../../components/ChipRow.js";
import DownloadButton from "../../../components/DownloadButton.js";
import EmptyState from "../../../components/EmptyState.js";
import IconButton from "../../../components/IconButton.js";
import NoResults from "../../../components/NoResults.js";
import RecordPills from "../../../components/RecordPills.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import SearchBar from "../../../components/SearchBar.js";
import Table from "../../../components/table/Table.js";
import { useIsTableWidth } from "../../../components/table/useIsTableWidth.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useRoastery, useWorkspace } from "../../../hooks/useWorkspace.js";
import RecordCards from "./RecordCards.js";
import { useFilteredRows } from "./useFilteredRows.js";

const ARCHIVE_FILTERS = {
  Active: (record) => !record.isArchived,
  Archived: (record) => record.isArchived,
};

/**
 * One kind of record: cards on a phone, and a table at desk width.
 *
 * - `createLayout({format, roastery, lots})`: returns the table's `columns` and
 *   `describeCard(record)`, which gives a card's `{title, value, subtitle}`
 * - `newRouteName`, `recordRouteName`: where the add button and a row lead; the
 *   latter gets the record's id as `idParam`
 * - `banner`: an element above the search field
 */
export default function ListScreen({
  kind,
  title,
  icon,
  noun = kind,
  searchPlaceholder,
  filters = ARCHIVE_FILTERS,
  Pills = RecordPills,
  createLayout,
  isImportable = true,
  addLabel,
  recordRouteName,
  newRouteName = recordRouteName,
  idParam,
  banner,
}) {
  const navigation = useNavigation();
  const isWide = useIsTableWidth();
  const format = useFormat();
  const roastery = useRoastery();
  const lots = useWorkspace(({ tables }) => tables.lots);
  const records = useRecords(kind);
  const layout = useMemo(
    () => createLayout({ format, roastery, lots }),
    [createLayout, format, roastery, lots],
  );
  const { rows, setQuery, chipProps } = useFilteredRows(
    records,
    layout.columns,
    filters,
  );
  const openRecord = useCallback(
    ({ id }) => navigation.navigate(recordRouteName, { [idParam]: id }),
    [navigation, recordRouteName, idParam],
  );

  const addAction = {
    label: addLabel,
    onPress: () => navigation.navigate(newRouteName),
  };
  const importAction = {
    label: `Import ${noun}`,
    icon: "cloud-upload-outline",
    onPress: () => navigation.navigate("Import", { kind }),
  };
  const empty =
    records.length > 0 ? (
      <NoResults noun={noun} />
    ) : (
      <EmptyState
        icon={icon}
        title={`No ${noun} yet`}
        message="Add the first one, or bring them in from a spreadsheet."
        action={{ ...importAction, variant: "secondary" }}
      />
    );
  const List = isWide ? Table : RecordCards;

  return (
    <StackScreen
      title={title}
      hasOwnScroll
      isWide={isWide}
      headerAction={
        isImportable && records.length > 0 && <IconButton {...importAction} />
      }
      addAction={isWide ? undefined : addAction}
      toolbar={
        <>
          {banner}
          <SearchBar placeholder={searchPlaceholder} onSearch={setQuery}>
            {isWide && (
              <>
                <Button icon="add" isCompact {...addAction} />
                <DownloadButton
                  label={`Export all ${noun}`}
                  fetchFile={(api) => api.fetchExport(kind)}
                />
              </>
            )}
          </SearchBar>
          <ChipRow label="Filter" {...chipProps} />
        </>
      }
    >
      <List
        {...layout}
        rows={rows}
        Pills={Pills}
        empty={empty}
        onRowPress={openRecord}
      />
    </StackScreen>
  );
}
