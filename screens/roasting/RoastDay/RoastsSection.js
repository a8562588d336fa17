import { compareLoads } from "@drumside/domain/planning/equalLoads.js";
import { isVoided } from "@drumside/domain/shelf/batch.js";
import { compareStrings } from "@drumside/domain/values/collections.js";
import EmptyState from "../../../components/EmptyState.js";
import ProgressBar from "../../../components/ProgressBar.js";
import RecordList from "../../../components/RecordList.js";
import ValueCard from "../../../components/ValueCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import MixStep from "../blends/MixStep.js";
import { usePlanMixes } from "../blends/usePlanMixes.js";
import { useActiveLoads } from "../useActiveLoads.js";
import RoastCard from "./RoastCard.js";

const STATE_RANKS = { roasting: 0, planned: 1, done: 2 };

const getSortKey = ({ state, roastDate, productId }) =>
  STATE_RANKS[state] + roastDate + productId;

function isBatchVoided(records, batchId) {
  const batch = records.get("roastedStock", batchId);
  return Boolean(batch) && isVoided(batch);
}

function DayProgress({ productionOrders }) {
  const doneCount = productionOrders.filter(
    ({ state }) => state === "done",
  ).length;
  return (
    <ValueCard
      title="Roasted today"
      value={`${doneCount} of ${productionOrders.length}`}
      gap={spacing.small}
    >
      <ProgressBar
        label="Roasted today"
        fraction={doneCount / productionOrders.length}
      />
    </ValueCard>
  );
}

export default function RoastsSection({ dueBy }) {
  const mixes = usePlanMixes(dueBy);
  const { today } = useFormat();
  const records = useRecordSet();
  const activeLoads = useActiveLoads();
  const loadsOfToday = useRecordsWhere("productionOrders", "roastDate", today);
  const productionOrders = [...new Set([...activeLoads, ...loadsOfToday])]
    .filter(({ batchId }) => !isBatchVoided(records, batchId))
    .sort(
      (left, right) =>
        compareStrings(getSortKey(left), getSortKey(right)) ||
        compareLoads(left, right),
    );
  const dueOrders = productionOrders.filter(
    ({ roastDate }) => roastDate <= today,
  );
  return (
    <RecordList
      items={productionOrders}
      ItemComponent={RoastCard}
      header={
        dueOrders.length > 0 ? (
          <DayProgress productionOrders={dueOrders} />
        ) : null
      }
      footer={mixes.length > 0 ? <MixStep rows={mixes} /> : null}
      empty={
        mixes.length > 0 ? null : (
          <EmptyState
            icon="flame-outline"
            title="No loads planned"
            message="Start from your orders under Plan, or add a load by hand."
          />
        )
      }
    />
  );
}
