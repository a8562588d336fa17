import { getLooseKg, sumBaggedKg } from "@drumside/domain/shelf/bags.js";
import { isFresh } from "@drumside/domain/shelf/batch.js";
import { sumNumbers } from "@drumside/domain/values/collections.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import EmptyState from "../../../components/EmptyState.js";
import FigureStrip from "../../../components/FigureStrip.js";
import RecordList from "../../../components/RecordList.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRoastery, useWorkspace } from "../../../hooks/useWorkspace.js";
import BaggingListCard, {
  useBaggingList,
} from "../../bagging/BaggingListCard.js";
import { useStockedBatches } from "../useStockedBatches.js";
import BatchCard from "./BatchCard.js";

const isHeld = (batch) => batch.isHeld;

function ShelfCard({ item: batch }) {
  return <BatchCard batch={batch} kg={batch.onHandKg} showsBags />;
}

function ShelfSummary({ batches }) {
  const { today, formatWeight } = useFormat();
  const roastery = useRoastery();
  const formatTotal = (isIncluded) =>
    formatWeight(sumKg(batches.filter(isIncluded), "onHandKg"));
  const bags = batches.flatMap((batch) => batch.bags);
  const bagCount = sumNumbers(bags, "qty");
  const looseKg = getLooseKg({ onHandKg: sumKg(batches, "onHandKg"), bags });
  return (
    <Card>
      <FigureStrip
        figures={{
          Fresh: formatTotal(
            (batch) => !batch.isHeld && isFresh(batch, today, roastery),
          ),
          Stale: formatTotal(
            (batch) => !batch.isHeld && !isFresh(batch, today, roastery),
          ),
          "On hold": batches.some(isHeld) && formatTotal(isHeld),
        }}
      />
      {bags.length > 0 && (
        <AppText variant="secondary">
          {`${formatWeight(sumBaggedKg(bags))} in ${formatCount(bagCount, "bag")}, and ${formatWeight(looseKg)} loose.`}
        </AppText>
      )}
    </Card>
  );
}

export default function ShelfSection({ dueBy }) {
  const baggingRows = useBaggingList(dueBy);
  // The table sorts the used-up batches only once they are shown.
  const table = useWorkspace(({ tables }) => tables.roastedStock);
  const [showsEmptyBatches, setShowsEmptyBatches] = useState(false);
  const stockedBatches = [...useStockedBatches()].reverse();
  const emptyBatches = showsEmptyBatches
    ? table.list.filter(({ onHandKg }) => !isPositive(onHandKg))
    : [];
  const shownBatches = [...stockedBatches, ...emptyBatches];
  const hasHiddenBatches = shownBatches.length < table.byId.size;
  return (
    <RecordList
      items={shownBatches}
      ItemComponent={ShelfCard}
      header={
        stockedBatches.length + baggingRows.length > 0 ? (
          <Column>
            {stockedBatches.length > 0 && (
              <ShelfSummary batches={stockedBatches} />
            )}
            <BaggingListCard rows={baggingRows} />
          </Column>
        ) : null
      }
      footer={
        hasHiddenBatches ? (
          <Button
            label="Show used-up batches"
            variant="text"
            isCompact
            onPress={() => setShowsEmptyBatches(true)}
          />
        ) : null
      }
      empty={
        <EmptyState
          icon="file-tray-outline"
          title="The shelf is empty"
          message="Record a roast, or add coffee that is already roasted."
        />
      }
    />
  );
}
