import { compareCounts } from "@drumside/domain/inventory/compareCounts.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import EmptyState from "../../../components/EmptyState.js";
import IconButton from "../../../components/IconButton.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { DISCARD_PROMPT, useConfirm } from "../../../hooks/useConfirm.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import CountRow from "./CountRow.js";
import CountSheet from "./CountSheet.js";
import CountSummaryCard from "./CountSummaryCard.js";
import UncountedLotsCard from "./UncountedLotsCard.js";
import { useCountDraft } from "./useCountDraft.js";
import { useSaveCount } from "./useSaveCount.js";

const compareLargestFirst = (left, right) =>
  right.differenceKg.abs().cmp(left.differenceKg.abs());

export default function CountReviewScreen({ navigation }) {
  const openSheet = useSheet();
  const askConfirmation = useConfirm();
  const { isLoaded, entries, removeEntries } = useCountDraft();
  const comparisons = compareCounts(useRecordSet(), entries).sort(
    compareLargestFirst,
  );
  const { saveCount, errorsByClientId } = useSaveCount(() =>
    navigation.popTo("Tabs", { screen: "Inventory" }),
  );
  const openCountSheet = (sheetProps) => openSheet(CountSheet, sheetProps);
  const returnToScanner = () => navigation.popTo("StockCount");

  async function discardCount() {
    const prompt = { ...DISCARD_PROMPT, title: "Discard this count?" };
    if (!(await askConfirmation(prompt))) return;
    await removeEntries(entries.map(({ lotId }) => lotId));
    returnToScanner();
  }

  if (comparisons.length === 0) {
    return (
      <StackScreen title="Review count">
        {isLoaded && (
          <EmptyState
            icon="clipboard-outline"
            title="Nothing counted yet"
            message="Scan a lot and type its weight or bags."
            action={{ label: "Count a lot", onPress: returnToScanner }}
          />
        )}
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title="Review count"
      headerAction={
        <IconButton
          icon="trash-outline"
          label="Discard count"
          onPress={discardCount}
        />
      }
      footer={<Button label="Save count" onPress={saveCount} />}
    >
      <CountSummaryCard comparisons={comparisons} />
      <Card title="Counted lots">
        <DividedList>
          {comparisons.map((comparison) => (
            <CountRow
              key={comparison.lot.id}
              comparison={comparison}
              onEdit={openCountSheet}
              error={errorsByClientId[comparison.entry.clientId]}
            />
          ))}
        </DividedList>
      </Card>
      <UncountedLotsCard comparisons={comparisons} onCount={openCountSheet} />
    </StackScreen>
  );
}
