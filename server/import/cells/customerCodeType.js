import { getCellText } from "./cellText.js";
import { createCodeParser } from "./textTypes.js";

// Rows get deleted and sorted, so their numbers may have gaps and any order.
const MAX_FIRST_ROW_NUMBER = 999;

/** Without a name column, the numbers are all that identifies a customer. */
function mayBeRowNumbers(column, columns) {
  if (column.words.join() !== "number") return false;
  const texts = column.listCells().map(getCellText);
  return (
    columns.some(({ field }) => field === "name") &&
    texts.every((text) => /^[1-9]\d*\.?$/.test(text)) &&
    texts.some((text) => Number(text) <= MAX_FIRST_ROW_NUMBER)
  );
}

/** As codes, row numbers would rename other customers once a row is inserted. */
export function createCustomerCodeParser(column, { columns, questions }) {
  const answer =
    mayBeRowNumbers(column, columns) &&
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
