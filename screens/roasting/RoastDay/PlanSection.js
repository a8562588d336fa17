import { isExpectedLot } from "@drumside/domain/inventory/lot.js";
import { isDueBy } from "@drumside/domain/orders/orderState.js";
import {
  listGreenNeeds,
  sumKgToRoast,
} from "@drumside/domain/planning/plan.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import FigureStrip from "../../../components/FigureStrip.js";
import Notice from "../../../components/Notice.js";
import RecordList from "../../../components/RecordList.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet, useRecordsWhere } from "../../../hooks/useRecords.js";
import UnconfirmedWeightCard from "../../standing/UnconfirmedWeightCard.js";
import LotLinkRow from "../LotLinkRow.js";
import OrderLinkRow from "../OrderLinkRow.js";
import { useActiveLoads } from "../useActiveLoads.js";
import EmptyPlan from "./EmptyPlan.js";
import PlanCard from "./PlanCard.js";
import { usePlan } from "./usePlan.js";

function describeShortage({ lot, shortKg }, format) {
  const message = `${lot.code} runs ${format.formatWeight(shortKg)} short.`;
  return isExpectedLot(lot, format.today)
    ? `${message} It is expected on ${format.formatCalendarDate(lot.arrivedAt)}.`
    : message;
}

function PlanSummary({ plan, greenNeeds }) {
  const format = useFormat();
  const { formatWeight } = format;
  const { totalKg, unplannedKg } = sumKgToRoast(plan, useActiveLoads());
  return (
    <Card>
      <FigureStrip
        figures={{
          "To roast": formatWeight(totalKg),
          "Not planned yet": formatWeight(unplannedKg),
        }}
      />
      {greenNeeds
        .filter(({ shortKg }) => isPositive(shortKg))
        .map((need) => (
          <Notice
            key={need.lot.id}
            tone="amber"
            message={describeShortage(need, format)}
          />
        ))}
    </Card>
  );
}

function PlanFooter({ greenNeeds, dueBy }) {
  const { formatWeight } = useFormat();
  const drafts = useRecordsWhere("orders", "status", "draft").filter((order) =>
    isDueBy(order, dueBy),
  );
  return (
    <Column>
      <UnconfirmedWeightCard dueBy={dueBy} />
      <RowsCard
        title="Green to pull"
        hint="For this plan and the loads already planned."
        items={greenNeeds}
        renderRow={({ lot, kg, onHandKg }) => (
          <LotLinkRow
            key={lot.id}
            lotId={lot.id}
            kg={kg}
            detail={`${formatWeight(onHandKg)} on hand`}
          />
        )}
      />
      <RowsCard
        title={`${formatCount(drafts.length, "draft")} left out`}
        hint="A draft joins the plan once it is confirmed."
        items={drafts}
        renderRow={(order) => <OrderLinkRow key={order.id} order={order} />}
      />
    </Column>
  );
}

/** Roasting comes before mixing, and a covered coffee last. */
function getWorkRank({ loadCount, mixKg }) {
  if (loadCount > 0) return 2;
  return isPositive(mixKg) ? 1 : 0;
}

const PlanItem = ({ item }) => <PlanCard row={item.row} dueBy={item.dueBy} />;

export default function PlanSection({ dueBy }) {
  const { today } = useFormat();
  const plan = usePlan(dueBy);
  const activeOrders = useActiveLoads();
  const greenNeeds = listGreenNeeds(
    useRecordSet(),
    [...plan, ...activeOrders],
    today,
  );
  const shortRowsFirst = [...plan].sort(
    (left, right) => getWorkRank(right) - getWorkRank(left),
  );
  return (
    <RecordList
      items={shortRowsFirst.map((row) => ({ id: row.product.id, row, dueBy }))}
      ItemComponent={PlanItem}
      header={
        plan.length > 0 ? (
          <PlanSummary plan={plan} greenNeeds={greenNeeds} />
        ) : null
      }
      footer={<PlanFooter greenNeeds={greenNeeds} dueBy={dueBy} />}
      empty={<EmptyPlan />}
    />
  );
}
