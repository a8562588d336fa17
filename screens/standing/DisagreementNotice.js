import {
  isAwaitingPacking,
  canCancelOrders,
} from "@drumside/domain/orders/orderState.js";
import { reviseConfirmedOrder } from "@drumside/domain/orders/reviseCommand.js";
import { dismissStandingRequests } from "@drumside/domain/standing/dayCommands.js";
import {
  getLineKey,
  sumLineQuantity,
} from "@drumside/domain/standing/standingDay.js";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useCurrentUser, useEngine } from "../../hooks/useWorkspace.js";
import { describeLine } from "./describeLine.js";

function describeRequest(records, request, { order, lines }) {
  const { name } = records.get("users", request.userId);
  const action = request.receivedAt
    ? "packed from a phone that showed"
    : "asked for";
  const holder = order ? "the order" : "this delivery";
  return `${name} ${action} ${describeLine(records, request)}, but ${holder} has ${sumLineQuantity(lines, request)}.`;
}

export const describeDisagreement = (records, disagreement) =>
  disagreement.requests
    .map((request) => describeRequest(records, request, disagreement))
    .join("\n");

/** Gives an unpacked order the one quantity that was asked for. */
function ApplyRequestButton({ order, requests }) {
  const engine = useEngine();
  const canChange = canCancelOrders(useCurrentUser());
  const [request] = requests;
  const matches = order.lines.filter(
    (line) => getLineKey(line) === getLineKey(request),
  );
  const isUnambiguous =
    requests.length === 1 && matches.length === 1 && request.qty > 0;
  if (!canChange || !isAwaitingPacking(order) || !isUnambiguous) return null;
  const lines = order.lines.map((line) =>
    line === matches[0] ? { ...line, qty: request.qty } : line,
  );
  return (
    <Button
      label={`Make it ${request.qty}`}
      isCompact
      onPress={() =>
        engine.submitChange(reviseConfirmedOrder, { id: order.id, lines })
      }
    />
  );
}

/** Shows a result of `findDisagreement`. It also ends when the quantities are changed to agree. */
export default function DisagreementNotice({ disagreement }) {
  const engine = useEngine();
  const records = useRecordSet();
  const { standingOrder, date, order, requests } = disagreement;

  const dismissRequests = () =>
    engine.submitChange(dismissStandingRequests, {
      standingOrderId: standingOrder.id,
      date,
      requestTimes: requests.map(({ at }) => at),
    });

  return (
    <>
      <Notice
        tone="amber"
        message={describeDisagreement(records, disagreement)}
      />
      {order && <ApplyRequestButton order={order} requests={requests} />}
      <Button
        label="Keep it as it is"
        variant="secondary"
        isCompact
        onPress={dismissRequests}
      />
    </>
  );
}
