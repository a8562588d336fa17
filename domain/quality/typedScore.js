const isInRange = (number, { min, max }) => number >= min && number <= max;

/** Whether `digit` belongs to the score in `text`, and does not start a new one. */
function continuesScore(text, digit, scale) {
  const fraction = text.split(".")[1];
  if (fraction === undefined) return isInRange(Number(text + digit), scale);
  if (fraction.length !== 1) return fraction === "";
  const isComplete = fraction !== "0" && Number(text) % scale.step === 0;
  return digit === "0" || !isComplete;
}

/** The text of the score being typed on `scale`, after `key`. Other keys end it. */
export function appendScoreKey(text, key, scale) {
  if (key === "Backspace") return text.slice(0, -1);
  if (key === "." || key === ",") return `${text.split(".")[0]}.`;
  // Some layouts need Shift for each digit.
  if (key === "Shift") return text;
  if (!/^\d$/.test(key)) return "";
  return continuesScore(text, key, scale) ? text + key : key;
}

/** The value on `scale` that is nearest to `text`, or null if `text` is outside it. */
export function parseTypedScore(text, scale) {
  const number = Number.parseFloat(text);
  return isInRange(number, scale)
    ? Math.round(number / scale.step) * scale.step
    : null;
}
