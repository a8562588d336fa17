import { RETENTION_DAYS } from "@drumside/domain/records/retention.js";
import {
  getBatchOrigin,
  listBatchEvents,
  getBatchTitle,
  isVoided,
} from "@drumside/domain/shelf/batch.js";
import { listDeliveries } from "@drumside/domain/trace/recipients.js";
import { countDaysBetween } from "@drumside/domain/values/dates.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import MenuCard from "../../../components/MenuCard.js";
import RowsCard from "../../../components/RowsCard.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../../hooks/useRecords.js";
import BagsCard from "../../bagging/BagsCard.js";
import FailedChanges from "../../sync/FailedChanges.js";
import BatchPills from "../BatchPills.js";
import LineageCards from "../blends/LineageCards.js";
import ComplaintsCard from "../complaints/ComplaintsCard.js";
import LogComplaintRow from "../complaints/LogComplaintRow.js";
import LossPill from "../LossPill.js";
import LotLinkRow from "../LotLinkRow.js";
import OrderLinkRow from "../OrderLinkRow.js";
import { useCoffeeLabel } from "../useCoffeeLabel.js";
import BatchButtons from "./BatchButtons.js";
import BatchEventRow from "./BatchEventRow.js";
import DifferenceCard from "./DifferenceCard.js";
import HoldButtons from "./HoldButtons.js";
import PartHoldNotice from "./PartHoldNotice.js";
import RoastQuestionCard from "./RoastQuestionCard.js";
import VoidBatchButton from "./VoidBatchButton.js";

function BatchSummary({ batch, isEditable }) {
  const { formatDate, formatWeight } = useFormat();
  const title = useCoffeeLabel(batch.productId);
  const origin = getBatchOrigin(batch);
  return (
    <Card
      title={title}
      accessory={
        <AppText variant="secondary">{formatDate(batch.roastDate)}</AppText>
      }
    >
      <FigureStrip
        figures={{
          "On the shelf": formatWeight(batch.onHandKg),
          [origin === "mixed" ? "Mixed" : "Roasted"]: formatWeight(
            batch.roastedKg,
          ),
        }}
      />
      <BatchPills batch={batch}>
        {origin === "roasted" && <LossPill roast={batch} />}
      </BatchPills>
      <PartHoldNotice batch={batch} />
      {isEditable && <HoldButtons batch={batch} />}
    </Card>
  );
}

function PackedIntoCard({ batch }) {
  const { formatWeight, today } = useFormat();
  const deliveries = listDeliveries(useRecordSet(), batch);
  const isOld = countDaysBetween(batch.roastDate, today) >= RETENTION_DAYS;
  return (
    <RowsCard
      title="Packed into"
      hint={isOld && "The trace also has its older orders."}
      items={deliveries}
      renderRow={({ order, kg }) => (
        <OrderLinkRow key={order.id} order={order} value={formatWeight(kg)} />
      )}
    />
  );
}

/** Read only, unless it is opened with `mode: "edit"`. */
export default function BatchDetailScreen({ route }) {
  const { batchId, mode, customerId } = route.params;
  const batch = useRecord("roastedStock", batchId);
  if (!batch) return <MissingRecordScreen noun="batch" />;
  const isEditable = mode === "edit" && !isVoided(batch);
  const traceLink = {
    icon: "git-branch-outline",
    title: "Trace to customers",
    routeName: "BatchTrace",
    params: { batchId },
  };
  const coffeeLink = {
    icon: "flame-outline",
    title: "Coffee and recipe",
    routeName: "CoffeeEditor",
    params: { productId: batch.productId },
  };
  return (
    <StackScreen
      title={getBatchTitle(batch)}
      footer={isEditable && <BatchButtons batch={batch} />}
    >
      <FailedChanges recordId={batch.id} />
      <BatchSummary batch={batch} isEditable={isEditable} />
      <ComplaintsCard batch={batch} />
      {isEditable && <RoastQuestionCard batch={batch} />}
      <DifferenceCard batch={batch} isEditable={isEditable} />
      <BagsCard batch={batch} isEditable={isEditable} />
      <RowsCard
        title="Green in"
        items={batch.inputs}
        renderRow={(input) => <LotLinkRow key={input.lotId} {...input} />}
      />
      <LineageCards batch={batch} mode={mode ?? "view"} />
      <PackedIntoCard batch={batch} />
      <MenuCard links={isEditable ? [traceLink, coffeeLink] : [traceLink]}>
        {isEditable && (
          <LogComplaintRow batch={batch} customerId={customerId} />
        )}
      </MenuCard>
      <RowsCard
        title="History"
        items={listBatchEvents(batch).reverse()}
        renderRow={(entry, index) => (
          <BatchEventRow
            key={index}
            batchId={batch.id}
            entry={entry}
            isEditable={isEditable}
          />
        )}
      />
      {isEditable && <VoidBatchButton batch={batch} />}
    </StackScreen>
  );
}
