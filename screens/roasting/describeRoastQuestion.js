import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { listAnswers } from "@drumside/domain/roasting/roastQuestion.js";

function askAboutEvent({ order, lot, at }, format) {
  const time = format.formatTimestamp(at);
  return order
    ? `Did ${getOrderTitle(order)} (packed ${time}) get coffee from this roast?`
    : `Was this green already out of ${lot.code} when it was counted (${time})?`;
}

function describeEvent({ order, lot, at }, format) {
  const event = order
    ? `${getOrderTitle(order)} was packed`
    : `${lot.code} was counted`;
  return `Before ${event} (${format.formatTimestamp(at)})`;
}

/** The `{label, options}` that ask where a roast came among its decisive `events`. */
export function describeRoastQuestion(events, format) {
  const [firstEvent] = events;
  const isSingle = events.length === 1;
  const labels = isSingle
    ? ["Yes", "No"]
    : [
        ...events.map((event) => describeEvent(event, format)),
        "After all that",
      ];
  return {
    label: isSingle
      ? askAboutEvent(firstEvent, format)
      : "When was this roasted?",
    options: listAnswers(events).map((value, index) => ({
      value,
      label: labels[index],
    })),
  };
}
