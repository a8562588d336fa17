import { getBatchTitle, isVoided } from "@drumside/domain/shelf/batch.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import MenuCard from "../../../components/MenuCard.js";
import MenuRow from "../../../components/MenuRow.js";
import Pill from "../../../components/Pill.js";
import RecordPills from "../../../components/RecordPills.js";
import RowsCard from "../../../components/RowsCard.js";
import MissingRecordScreen from "../../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { statuses } from "../../../theme/index.js";
import FailedChanges from "../../sync/FailedChanges.js";
import FreshnessPill from "../FreshnessPill.js";
import LossPill from "../LossPill.js";
import LotLinkRow from "../LotLinkRow.js";
import OrderLinkRow from "../OrderLinkRow.js";
import { useProductLabel } from "../useProductLabel.js";
import BatchButtons from "./BatchButtons.js";
import BatchEventRow from "./BatchEventRow.js";
import VoidBatchButton from "./VoidBatchButton.js";

function BatchSummary({ batch }) {
  const { formatDate, formatWeight } = useFormat();
  const title = useProductLabel(batch.productId);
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
          Roasted: formatWeight(batch.roastedKg),
        }}
      />
      <RecordPills record={batch}>
        {isVoided(batch) ? (
          <Pill {...statuses.batchEvent.voided} />
        ) : (
          <FreshnessPill batch={batch} />
        )}
        {batch.greenKg !== null && <LossPill roast={batch} />}
      </RecordPills>
    </Card>
  );
}

function DrawRow({ draw }) {
  const { formatTimestampDate, formatWeight } = useFormat();
  const order = useRecord("orders", draw.orderId);
  const weight = formatWeight(draw.kg);
  if (order) return <OrderLinkRow order={order} value={weight} />;
  return (
    <MenuRow
      title="An older order"
      subtitle={`Packed ${formatTimestampDate(draw.packedAt)}`}
      value={weight}
      routeName="OrderDetail"
      params={{ orderId: draw.orderId }}
    />
  );
}

/** Read only, unless Roast day opens it with `mode: "edit"`. */
export default function BatchDetailScreen({ route }) {
  const { batchId, mode } = route.params;
  const batch = useRecord("roastedStock", batchId);
  if (!batch) return <MissingRecordScreen noun="batch" />;
  const isEditable = mode === "edit" && !isVoided(batch);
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
      <BatchSummary batch={batch} />
      <RowsCard
        title="Green in"
        items={batch.inputs}
        renderRow={(input) => <LotLinkRow key={input.lotId} {...input} />}
      />
      <RowsCard
        title="Packed into"
        items={batch.draws}
        renderRow={(draw) => <DrawRow key={draw.orderId} draw={draw} />}
      />
      <RowsCard
        title="History"
        items={[...batch.history].reverse()}
        renderRow={(entry, index) => (
          <BatchEventRow key={index} entry={entry} />
        )}
      />
      {isEditable && <MenuCard links={[coffeeLink]} />}
      {isEditable && <VoidBatchButton batch={batch} />}
    </StackScreen>
  );
}
