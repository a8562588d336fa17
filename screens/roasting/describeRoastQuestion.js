import { getOrderTitle } from "@drumside/domain/orders/orderIdentity.js";
import { listAnswers } from "@drumside/domain/roasting/roastQuestion.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";

function askAboutEvent({ order, lot, batch, at }, format, isMix) {
  const time = format.formatTimestamp(at);
  if (order) {
    return `Did ${getOrderTitle(order)} (packed ${time}) get coffee from this ${isMix ? "mix" : "roast"}?`;
  }
  return lot
    ? `Was this green already out of ${lot.code} when it was counted (${time})?`
    : `Was this already out of ${getBatchTitle(batch)} when it was weighed (${time})?`;
}

function nameEvent({ order, lot, batch }) {
  if (order) return `${getOrderTitle(order)} was packed`;
  return lot
    ? `${lot.code} was counted`
    : `${getBatchTitle(batch)} was weighed`;
}

const describeEvent = (event, format) =>
  `Before ${nameEvent(event)} (${format.formatTimestamp(event.at)})`;

/** The `{label, options}` that ask where a roast or a mix came among its decisive `events`. */
export function describeRoastQuestion(events, format, isMix = false) {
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
      ? askAboutEvent(firstEvent, format, isMix)
      : `When was this ${isMix ? "mixed" : "roasted"}?`,
    options: listAnswers(events).map((value, index) => ({
      value,
      label: labels[index],
    })),
  };
}
