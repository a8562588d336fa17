import { dismissStandingRequests } from "@drumside/domain/standing/dayCommands.js";
import { sumLineQuantity } from "@drumside/domain/standing/standingDay.js";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";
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

/** Shows a result of `findDisagreement`. It also ends when the quantities are changed to agree. */
export default function DisagreementNotice({ disagreement }) {
  const engine = useEngine();
  const records = useRecordSet();
  const { standingOrder, date, requests } = disagreement;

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
      <Button
        label="Keep it as it is"
        variant="secondary"
        isCompact
        onPress={dismissRequests}
      />
    </>
  );
}
