import { compareCounts } from "@drumside/domain/inventory/compareCounts.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import Notice from "../../../components/Notice.js";
import CodeScanner from "../../../components/scanner/CodeScanner.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import CountRow from "./CountRow.js";
import { useCountActions } from "./useCountActions.js";
import { useCountDraft } from "./useCountDraft.js";

const RECENT_ENTRY_COUNT = 3;

export default function StockCountScreen({ navigation }) {
  const { entries } = useCountDraft();
  const { scanError, countScannedLot, countPickedLot, editEntry } =
    useCountActions(entries);
  const comparisons = compareCounts(useRecordSet(), entries);
  return (
    <StackScreen
      title="Stock count"
      footer={
        comparisons.length > 0 && (
          <Button
            label={`Review ${formatCount(comparisons.length, "lot")}`}
            onPress={() => navigation.navigate("StockCountReview")}
          />
        )
      }
    >
      <CodeScanner
        title="Scan a lot to count it"
        hint="Stock changes only when you review and save."
        onScan={countScannedLot}
      >
        {scanError && <Notice tone="red" message={scanError} />}
      </CodeScanner>
      <Button
        label="Choose a lot"
        icon="list"
        variant="secondary"
        onPress={countPickedLot}
      />
      {comparisons.length > 0 && (
        <Card title="Last counted">
          <DividedList>
            {comparisons.slice(0, RECENT_ENTRY_COUNT).map((comparison) => (
              <CountRow
                key={comparison.lot.id}
                comparison={comparison}
                onEdit={editEntry}
              />
            ))}
          </DividedList>
        </Card>
      )}
    </StackScreen>
  );
}
