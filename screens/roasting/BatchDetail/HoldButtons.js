import { correctRoast } from "@drumside/domain/roasting/correctRoast.js";
import { getBatchOrigin } from "@drumside/domain/shelf/batch.js";
import {
  holdBatch,
  releaseBatch,
} from "@drumside/domain/shelf/shelfCommands.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { presets, statuses } from "../../../theme/index.js";

const { held, released } = statuses.batchEvent;

export default function HoldButtons({ batch }) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const { id, isHeld, isRejected, blends, draws } = batch;
  // Rejecting would take the orders and blends that it has filled out of its trace.
  const canReject =
    getBatchOrigin(batch) === "roasted" &&
    draws.length === 0 &&
    blends.length === 0 &&
    !isPositive(batch.writtenOffKg);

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

  if (isRejected || (!isHeld && !isPositive(batch.onHandKg))) return null;
  if (!isHeld) {
    return (
      <Button
        label="Put on hold"
        icon={held.icon}
        variant="secondary"
        isCompact
        onPress={() => engine.submitChange(holdBatch, { id })}
      />
    );
  }
  return (
    <>
      <Notice tone="amber" message="It fills no order while it is on hold." />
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
