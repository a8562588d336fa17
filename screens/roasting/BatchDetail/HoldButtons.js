import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import {
  addBlends,
  getBatchOrigin,
  getBatchTitle,
  listDrawingOrders,
} from "@drumside/domain/shelf/batch.js";
import { listHeldIds } from "@drumside/domain/shelf/holds.js";
import {
  holdBatch,
  releaseBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { presets, statuses } from "../../../theme/index.js";

const { held, released } = statuses.batchEvent;

const hasStock = ({ onHandKg }) => isPositive(onHandKg);

const isWriteOff = ({ event, isRemoved }) =>
  ["writtenOff", "bagsWrittenOff"].includes(event) && !isRemoved;

function getHoldLabel(batch, blends) {
  if (batch.isHeld) return "Hold this blend itself too";
  return blends.length > 0 ? "Put on hold, with its blends" : "Put on hold";
}

function describeHold(blends) {
  const message = "It fills no order while it is on hold.";
  if (blends.length === 0) return message;
  return `${message} Neither does what was mixed from it: ${blends.map(getBatchTitle).join(", ")}.`;
}

export default function HoldButtons({ batch }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const records = useRecordSet();
  const { id, isRejected } = batch;
  const isHeld = listHeldIds(batch).includes(id);
  const blends = addBlends(records, [batch]).slice(1);
  const stockedBlends = blends.filter(hasStock);
  // Rejecting would take the orders and blends that it has filled out of its trace.
  const canReject =
    getBatchOrigin(batch) === "roasted" &&
    blends.length === 0 &&
    listDrawingOrders(records, id).length === 0 &&
    !batch.history.some(isWriteOff);

  async function requestRejection() {
    const isConfirmed = await askConfirmation({
      icon: statuses.batch.rejected.icon,
      title: `Reject ${batch.number ?? "this batch"}?`,
      message: "Its green stays used, and it leaves the shelf.",
      confirmLabel: "Yes, reject it",
    });
    if (!isConfirmed) return;
    await engine.submitChange(correctRoast, { id, isRejected: true });
  }

  const isOnShelf = hasStock(batch) || stockedBlends.length > 0;
  if (isRejected || (!isHeld && !isOnShelf)) return null;
  if (!isHeld) {
    return (
      <Button
        label={getHoldLabel(batch, stockedBlends)}
        icon={held.icon}
        variant="secondary"
        isCompact
        onPress={() => engine.submitChange(holdBatch, { id })}
      />
    );
  }
  return (
    <>
      <Notice tone="amber" message={describeHold(stockedBlends)} />
      <Row isWrapping>
        <Button
          label="Release"
          icon={released.icon}
          isCompact
          onPress={() => engine.submitChange(releaseBatch, { id })}
          style={presets.grow}
        />
        {canReject && (
          <Button
            label="Reject"
            variant="danger"
            isCompact
            onPress={requestRejection}
            style={presets.grow}
          />
        )}
      </Row>
    </>
  );
}
