import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { quoteCell } from "../cells/cellText.js";
import { EACH, parseSizeText, splitSize } from "../cells/packSizeType.js";
import { listOptions } from "../Questions.js";

// Every product has a unit, although only a coffee's is shown or weighed.
const NOT_COFFEE = { isCoffee: false, unit: "bag250g" };

export const getSizeFields = (unit) => (unit === EACH ? NOT_COFFEE : { unit });

function askSize(name, questions) {
  const answer = questions.askAboutValue("unit", name, () => ({
    message: `${quoteCell(name)} has no pack size. What is it?`,
    problem: `${quoteCell(name)} has no pack size`,
    options: listOptions({
      [EACH]: "Not coffee",
      "250 g": "Coffee, 250 g",
      "12 oz": "Coffee, 12 oz",
      "1 kg": "Coffee, 1 kg",
    }),
    input: { label: "Another size" },
  }));
  const unit = parseSizeText(answer);
  if (unit) return unit;
  const message = `${quoteCell(answer)} is not a size, such as 250 g, 12 oz, kg or each`;
  throw new Refusal("invalid_input", message);
}

/** The `{name, unit, isCoffee}` of a new product, from its `size`, its name or the user. */
export function resolveSize(fullName, size, questions) {
  const found = splitSize(fullName);
  const unit = size ?? found.unit;
  const name = unit === found.unit && found.name;
  return {
    name: name || fullName,
    ...getSizeFields(unit ?? askSize(fullName, questions)),
  };
}
