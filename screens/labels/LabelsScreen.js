import {
  LABEL_LIMIT_MESSAGE,
  MAX_LABELS_PER_FILE,
} from "@drumside/domain/labels/labelRequest.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useMemo, useState } from "react";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import EmptyState from "../../components/EmptyState.js";
import NoResults from "../../components/NoResults.js";
import Notice from "../../components/Notice.js";
import RecordList from "../../components/RecordList.js";
import Row from "../../components/Row.js";
import StackScreen from "../../components/screen/StackScreen.js";
import SearchBar from "../../components/SearchBar.js";
import Segments from "../../components/Segments.js";
import PrintLabelsSheet from "../../components/sheet/PrintLabelsSheet.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import { useSheet } from "../../hooks/useSheet.js";
import { presets } from "../../theme/index.js";
import { listOptions } from "../../utils/listOptions.js";
import LabelOption from "./LabelOption.js";
import { searchLabelOptions, useLabelOptions } from "./useLabelOptions.js";
import { SelectionContext, useSelection } from "./useSelection.js";

const SEGMENTS = {
  lots: { label: "Lots", searchPlaceholder: "Code or origin" },
  orders: { label: "Orders", searchPlaceholder: "Number or customer" },
  customers: { label: "Customers", searchPlaceholder: "Name or code" },
};

function PrintFooter({ kind, ids, onPrinted }) {
  const openSheet = useSheet();
  const isOverLimit = ids.length > MAX_LABELS_PER_FILE;
  const title =
    ids.length > 0
      ? `Print ${formatCount(ids.length, "label")}`
      : "Print labels";

  function openPrintSheet() {
    openSheet(PrintLabelsSheet, { kind, ids, title, onPrinted });
  }

  return (
    <>
      {isOverLimit && <Notice tone="red" message={LABEL_LIMIT_MESSAGE} />}
      <Button
        label={title}
        icon="print-outline"
        disabled={ids.length === 0 || isOverLimit}
        onPress={openPrintSheet}
      />
    </>
  );
}

export default function LabelsScreen({ navigation }) {
  const [kind, setKind] = useRouteChoice("kind", Object.keys(SEGMENTS));
  const [query, setQuery] = useState("");
  const selection = useSelection(kind);
  const { selectedIds, setSelected } = selection;
  const options = useLabelOptions(kind);
  const items = useMemo(
    () => searchLabelOptions(options, query),
    [options, query],
  );
  const isSelected = ({ id }) => selectedIds.has(id);
  const ids = options.filter(isSelected).map(({ id }) => id);
  const areAllSelected = items.every(isSelected);

  const header = (
    <Row>
      <AppText variant="secondary" style={presets.fill}>
        {ids.length.toLocaleString()} selected
      </AppText>
      <Button
        isCompact
        variant="text"
        label={areAllSelected ? "Select none" : "Select all"}
        onPress={() =>
          setSelected(
            items.map(({ id }) => id),
            !areAllSelected,
          )
        }
      />
    </Row>
  );
  const empty =
    options.length > 0 ? (
      <NoResults noun={kind} />
    ) : (
      <EmptyState
        icon="pricetags-outline"
        title={`No ${kind} yet`}
        message={`Add ${kind} first, then print their labels here.`}
        action={{
          label: `Import ${kind}`,
          variant: "secondary",
          onPress: () => navigation.navigate("Import", { kind }),
        }}
      />
    );

  return (
    <StackScreen
      title="Labels"
      hasOwnScroll
      toolbar={
        <>
          <Segments
            label="Labels for"
            options={listOptions(SEGMENTS)}
            value={kind}
            onChange={setKind}
          />
          <SearchBar
            placeholder={SEGMENTS[kind].searchPlaceholder}
            onSearch={setQuery}
          />
        </>
      }
      footer={
        <PrintFooter
          kind={kind}
          ids={ids}
          onPrinted={() => setSelected([...selectedIds], false)}
        />
      }
    >
      <SelectionContext value={selection}>
        <RecordList
          items={items}
          ItemComponent={LabelOption}
          filterKey={query}
          header={items.length > 0 ? header : null}
          empty={empty}
        />
      </SelectionContext>
    </StackScreen>
  );
}
