import {
  advanceOrder,
  undoAdvance,
} from "@drumside/domain/orders/fulfillmentCommands.js";
import { getNextStep } from "@drumside/domain/orders/orderState.js";
import { confirmOrder } from "@drumside/domain/orders/statusCommands.js";
import { isStaleOrShort } from "@drumside/domain/packing/draws.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { showErrorToast, showToast } from "../../../store/toastStore.js";
import { predictDraws } from "../packing/predictDraws.js";
import { findStepQuestion } from "./findStepQuestion.js";

const describeCount = (orders) => formatCount(orders.length, "order");

/** Moves several orders on by one step. Each function rejects with a Refusal. */
export function useBulkSteps() {
  const engine = useEngine();
  const roastery = useRoastery();
  const askConfirmation = useConfirm();

  /** Leaves out, after asking, each order whose step needs a decision of its own. */
  async function pickReadyOrders(orders) {
    const questions = orders.map((order) =>
      findStepQuestion(engine.getRecords(), order),
    );
    const readyOrders = orders.filter((_, index) => !questions[index]);
    if (readyOrders.length === orders.length) return orders;
    const message = questions.filter(Boolean).join("\n");
    if (readyOrders.length === 0) {
      showErrorToast(questions[0]);
      return [];
    }
    const isConfirmed = await askConfirmation({
      icon: "warning-outline",
      title: `Leave out ${formatCount(orders.length - readyOrders.length, "order")}?`,
      message,
      confirmLabel: `Go on with ${describeCount(readyOrders)}`,
      isDestructive: false,
    });
    return isConfirmed ? readyOrders : [];
  }

  async function confirmStock(orders) {
    const doubtfulOrders = orders.filter(({ id }) =>
      predictDraws({ engine, roastery }, advanceOrder, {
        id,
        from: "picking",
      }).some(isStaleOrShort),
    );
    if (doubtfulOrders.length === 0) return true;
    return askConfirmation({
      icon: "warning-outline",
      title: `The shelf is short or stale for ${describeCount(doubtfulOrders)}`,
      message:
        "Packing them together takes the oldest coffee first, and leaves what is missing untraced. To choose batches or send less, pack them one at a time.",
      confirmLabel: `Pack ${describeCount(orders)} anyway`,
      isDestructive: false,
    });
  }

  function buildUndoInput({ id }, step) {
    const { history } = engine.getRecords().get("orders", id);
    const { clientId } = history.findLast(({ event }) => event === step);
    return { id, undoOf: clientId };
  }

  /** `chosenOrders` are all at the same step. */
  async function advanceOrders(chosenOrders) {
    const orders = await pickReadyOrders(chosenOrders);
    if (orders.length === 0) return;
    const from = orders[0].fulfillment;
    if (from === "picking" && !(await confirmStock(orders))) return;
    const step = getNextStep(from);
    await engine.submitChanges(
      advanceOrder,
      orders.map(({ id }) => ({ id, from })),
    );
    const undoInputs = orders.map((order) => buildUndoInput(order, step));
    showToast(`Marked ${describeCount(orders)} as ${step}`, {
      kind: "undo",
      label: "Undo",
      onPress: () => engine.submitChanges(undoAdvance, undoInputs),
    });
  }

  async function confirmOrders(chosenDrafts) {
    const drafts = await pickReadyOrders(chosenDrafts);
    if (drafts.length === 0) return;
    await engine.submitChanges(
      confirmOrder,
      drafts.map(({ id, version }) => ({ id, baseVersion: version })),
    );
    showToast(`Confirmed ${describeCount(drafts)}`);
  }

  return { advanceOrders, confirmOrders };
}
