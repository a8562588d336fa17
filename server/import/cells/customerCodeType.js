import { getCellText } from "./cellText.js";
import { createCodeParser } from "./textTypes.js";

function mayBeRowNumbers(column) {
  if (column.words.join() !== "number") return false;
  const texts = column.listCells().map(getCellText);
  return (
    texts.length > 1 && texts.every((text, index) => text === String(index + 1))
  );
}

/** As codes, row numbers would rename other customers once a row is inserted. */
export function createCustomerCodeParser(column, { questions }) {
  const answer =
    mayBeRowNumbers(column) &&
    questions.getAnswer({
      id: `${column.field}.basis`,
      message: `What are the numbers under “${column.header}”?`,
      options: [
        { value: "rows", label: "Row numbers" },
        { value: "codes", label: "Customer codes" },
      ],
    });
  return answer === "rows" ? () => undefined : createCodeParser(column);
}
