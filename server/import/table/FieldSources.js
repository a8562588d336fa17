import { askSource, canHold, isFilled } from "./askSource.js";

/** Where each field of a kind comes from: a column, one value, or its derivation. */
export class FieldSources {
  columns = new Map();
  fieldsInFileOrder = [];
  #finalFields = new Set();
  #mappedColumns = new Set();

  constructor(fileColumns, { fields, questions, preset }) {
    Object.assign(this, { fileColumns, fields, questions, preset });
  }

  /** Whether the field has a column in which some cell is filled. */
  hasValues(field) {
    return this.columns.has(field) && isFilled(this.columns.get(field));
  }

  findField(column) {
    const usesColumn = (source) => (source.parts ?? [source]).includes(column);
    return [...this.columns].find(([, source]) => usesColumn(source))?.[0];
  }

  /** A column's number, "derived", "none", "value" or undefined. */
  findAnswer(field) {
    const answer = this.questions.findAnswer(`${field}.column`);
    if (answer && answer !== "value") return answer;
    return this.questions.findAnswer(`${field}.value`) ? "value" : undefined;
  }

  listUnmapped() {
    return this.fileColumns.filter((item) => !this.#mappedColumns.has(item));
  }

  /** The columns that no field uses, and whose cells could be values of `field`. */
  listFree(field) {
    return this.listUnmapped().filter(
      (column) =>
        !this.findField(column) &&
        isFilled(column) &&
        canHold(column, this.fields[field]),
    );
  }

  /** Gives `field` a source that needs no question, unless it has one. */
  assignFinal(field, column) {
    if (this.columns.has(field) || this.findAnswer(field)) return;
    this.columns.set(field, column);
    this.#finalFields.add(field);
  }

  /** A null `field` leaves the columns out. Of several with one header, the user picks. */
  assignMapped(field, namesakes) {
    const isChoice = field && namesakes.length > 1;
    for (const column of namesakes) {
      if (isChoice) column.matches = { [field]: { rank: 0 } };
      else this.#mappedColumns.add(column);
    }
    if (!field || isChoice) return;
    this.columns.set(field, namesakes[0]);
    this.#finalFields.add(field);
  }

  assignAnswered(field) {
    if (this.columns.has(field)) return;
    const answer = this.findAnswer(field);
    const value = this.questions.findAnswer(`${field}.value`);
    const { label: header } = this.fields[field];
    const column =
      answer === "value"
        ? {
            header,
            words: [],
            texts: [value],
            isConstant: true,
            getCell: () => value,
          }
        : this.listUnmapped().find(({ index }) => index === answer - 1);
    if (column) this.columns.set(field, column);
  }

  assignSuggested(field) {
    if (this.columns.has(field) || this.findAnswer(field)) return;
    const definition = this.fields[field];
    const { isRequired, hints } = definition;
    const [best] = this.listUnmapped()
      .filter(
        (column) =>
          column.matches[field] &&
          !this.findField(column) &&
          ((isRequired && !hints) || canHold(column, definition)),
      )
      .sort(
        (left, right) =>
          isFilled(right) - isFilled(left) ||
          left.matches[field].rank - right.matches[field].rank,
      );
    if (best) this.columns.set(field, best);
  }

  /** Asks about a suggestion that has rivals, and about a needed field without a column. */
  confirmSource(field) {
    if (this.#finalFields.has(field)) return;
    const { isRequired, isKey, isExpected } = this.fields[field];
    // With a key column, the file may only update records.
    const hasKeyColumn = [...this.columns.keys()].some(
      (name) => this.fields[name].isKey,
    );
    const isNeeded = isRequired ? isKey || !hasKeyColumn : isExpected?.(this);
    askSource(this, field, !this.columns.has(field) && isNeeded);
  }

  /** For a record that needs `field`: whether it is derived. If it has no source, that is asked. */
  isDerived(field) {
    return !this.hasValues(field) && askSource(this, field, true) === "derived";
  }
}
