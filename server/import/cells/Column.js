import _ from "lodash";
import { throwRefusal } from "../refusals.js";
import { getCellText, memoizeByCell, quoteCell } from "./cellText.js";
import { NOTATIONS, splitAmount } from "./notations.js";
import { findHeaderUnit } from "./units.js";

/** A field's definition and its source in one: what a cell's parser works with. */
export class Column {
  constructor(field, table, { fields, sources, questions, roastery }) {
    Object.assign(this, fields[field], sources.columns.get(field));
    Object.assign(this, { field, table, sources, questions, roastery });
    this.headerUnit = findHeaderUnit(this.words);
    const parseCell = (cell, values) => this.parse(cell, this, values);
    const isCached = !this.usesRow && (this.notation ?? this.choices);
    this.parseCell = isCached ? memoizeByCell(parseCell) : parseCell;
  }

  /** The distinct truthy results of `mapCell` for the column's cells. */
  mapDistinct = _.memoize((mapCell) => {
    const cells = _.uniq(this.table.rows.map((row) => this.getCell(row.cells)));
    return _.uniq(_.compact(_.compact(cells).map(mapCell)));
  });

  hasWord(pattern) {
    return this.words.some((word) => pattern.test(word));
  }

  /** `problem` continues a sentence that starts with the field and the cell. */
  refuseCell(cell, problem) {
    throwRefusal(`${this.label} ${quoteCell(cell)} ${problem}`);
  }

  ask(name, cell, { options, ...parameters } = {}) {
    const { field, label, header, questions } = this;
    const text = getCellText(cell);
    const about = { field, label, header, text, ...parameters };
    return questions.ask(name, about, { options });
  }

  /** The conventions that alone fit some cell of this column, or else of one like it. */
  #listProven = _.memoize((notation) => {
    const findSoleConvention = (cell) => {
      const names = Object.keys(NOTATIONS[notation].getReadings(cell));
      return names.length === 1 && names[0];
    };
    const listIn = (column) => column.mapDistinct(findSoleConvention);
    if (listIn(this).length > 0) return listIn(this);
    return _.uniq(_.filter(this.table.columns, { notation }).flatMap(listIn));
  });

  /** Where readings differ, the file decides, or else the user. Until then it is the first. */
  chooseReading(cell, notation, fallbackConvention) {
    const { getReadings, describeReading, question } = NOTATIONS[notation];
    const readings = getReadings(cell);
    const values = _.uniq(Object.values(readings));
    if (values.length < 2) return values[0];
    const [proven = fallbackConvention, rival] = this.#listProven(notation);
    if (proven && !rival) return readings[proven];
    const options = _.mapValues(readings, describeReading);
    return readings[this.ask(question, cell, { options })] ?? values[0];
  }

  /** Returns `{amount, unit}`. Of two readings, one outside the field's range does not count. */
  readAmount = memoizeByCell((cell) => {
    const { min = -Infinity, max = Infinity, isWhole, header, field } = this;
    const { readings, unit } = splitAmount(cell);
    const isPlausible = (amount) =>
      amount >= min && amount <= max && !(isWhole && amount.includes("."));
    const plausible = _.filter(readings, isPlausible);
    if (plausible.length === 1) return { amount: plausible[0], unit };
    // Exports have this form, and write decimals as the API does.
    const isExported =
      this.table.delimiter === "," &&
      header.toLowerCase() === field.toLowerCase() &&
      /^\d+\.\d+$/.test(getCellText(cell));
    const amount = this.chooseReading(cell, "number", isExported && "point");
    return { amount: amount ?? this.refuseCell(cell, "is not a number"), unit };
  });
}
