import { isFresh } from "@drumside/domain/shelf/batch.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import { useState } from "react";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import EmptyState from "../../../components/EmptyState.js";
import FigureStrip from "../../../components/FigureStrip.js";
import RecordList from "../../../components/RecordList.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import BatchCard from "./BatchCard.js";

const isHeld = (batch) => batch.isHeld;

function ShelfCard({ item: batch }) {
  return <BatchCard batch={batch} kg={batch.onHandKg} />;
}

function ShelfSummary({ batches }) {
  const { today, formatWeight } = useFormat();
  const roastery = useRoastery();
  const formatTotal = (isIncluded) =>
    formatWeight(sumKg(batches.filter(isIncluded), "onHandKg"));
  return (
    <Card>
      <FigureStrip
        figures={{
          Fresh: formatTotal(
            (batch) => !batch.isHeld && isFresh(batch, today, roastery),
          ),
          [`Over ${roastery.freshnessDays} days`]: formatTotal(
            (batch) => !batch.isHeld && !isFresh(batch, today, roastery),
          ),
          "On hold": batches.some(isHeld) && formatTotal(isHeld),
        }}
      />
    </Card>
  );
}

export default function ShelfSection() {
  const batches = useRecords("roastedStock");
  const [showsEmptyBatches, setShowsEmptyBatches] = useState(false);
  const stockedBatches = batches
    .filter(({ onHandKg }) => isPositive(onHandKg))
    .reverse();
  const emptyBatches = batches.filter(({ onHandKg }) => !isPositive(onHandKg));
  const hasHiddenBatches = emptyBatches.length > 0 && !showsEmptyBatches;
  return (
    <RecordList
      items={
        showsEmptyBatches
          ? [...stockedBatches, ...emptyBatches]
          : stockedBatches
      }
      ItemComponent={ShelfCard}
      header={
        stockedBatches.length > 0 ? (
          <ShelfSummary batches={stockedBatches} />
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
