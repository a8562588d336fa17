import { isDueBy } from "@drumside/domain/orders/orderState.js";
import { listGreenNeeds } from "@drumside/domain/planning/plan.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import Card from "../../../components/Card.js";
import Column from "../../../components/Column.js";
import FigureStrip from "../../../components/FigureStrip.js";
import Notice from "../../../components/Notice.js";
import RecordList from "../../../components/RecordList.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import {
  useRecords,
  useRecordSet,
  useRecordsWhere,
} from "../../../hooks/useRecords.js";
import LotLinkRow from "../LotLinkRow.js";
import OrderLinkRow from "../OrderLinkRow.js";
import EmptyPlan from "./EmptyPlan.js";
import PlanCard from "./PlanCard.js";
import { usePlan } from "./usePlan.js";

function PlanSummary({ plan, greenNeeds }) {
  const { formatWeight } = useFormat();
  return (
    <Card>
      <FigureStrip
        figures={{
          "To roast": formatWeight(sumKg(plan, "shortKg")),
          Green: formatWeight(sumKg(plan, "greenKg")),
        }}
      />
      {greenNeeds
        .filter(({ shortKg }) => isPositive(shortKg))
        .map(({ lot, shortKg }) => (
          <Notice
            key={lot.id}
            tone="amber"
            message={`${lot.code} runs ${formatWeight(shortKg)} short.`}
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
      <RowsCard
        title="Green to pull"
        hint="For this plan and the roasts already planned."
        items={greenNeeds}
        renderRow={({ lot, kg }) => (
          <LotLinkRow
            key={lot.id}
            lotId={lot.id}
            kg={kg}
            detail={`${formatWeight(lot.onHandKg)} on hand`}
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

const PlanItem = ({ item }) => <PlanCard row={item.row} dueBy={item.dueBy} />;

export default function PlanSection({ dueBy }) {
  const plan = usePlan(dueBy);
  const activeOrders = useRecords("productionOrders").filter(
    ({ state }) => state !== "done",
  );
  const greenNeeds = listGreenNeeds(useRecordSet(), [...plan, ...activeOrders]);
  const shortRowsFirst = [...plan].sort(
    (left, right) => Math.sign(right.loadCount) - Math.sign(left.loadCount),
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
