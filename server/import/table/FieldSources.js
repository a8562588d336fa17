import _ from "lodash";
import { isPlaceholder, quoteCell } from "../cells/cellText.js";
import { UNIT_TESTS } from "../cells/units.js";
import { createTemplateColumn } from "../presets/index.js";
import { throwRefusal } from "../refusals.js";
import { normalizeHeader } from "./headerNames.js";

const isFilled = (column) => column?.texts.length > 0;

/** Whether a column's unit and cells fit the field, as "Yes" is no weight. */
const canHold = ({ words, texts }, { cellPattern = /./, wrongUnit }) =>
  !(wrongUnit && words.some(UNIT_TESTS[wrongUnit])) &&
  (texts.some((text) => cellPattern.test(text.normalize("NFKC"))) ||
    texts.every(isPlaceholder));

function createColumnOption({ index, header, samples }) {
  const label = `${header}: ${samples.join(" · ")}`;
  return { value: String(index + 1), label, header };
}

/**
 * Where each field comes from: a column, one value, or its derivation. The user's
 * choice counts first, then the preset, and last what a header suggests.
 */
export class FieldSources {
  columns = new Map();
  #finalFields = new Set();

  constructor({ fileColumns, matchHeader }, context) {
    const { fields, questions, preset, mapping } = context;
    Object.assign(this, { fileColumns, fields, questions, preset });
    for (const column of fileColumns) {
      column.matches = (!preset && matchHeader(column.header)) || {};
    }
    for (const entry of mapping) this.#assignMapped(entry, matchHeader);
    this.unmapped = _.reject(fileColumns, "isMapped");

    const names = Object.keys(fields);
    const [answered, open] = _.partition(names, this.#findAnswer);
    for (const name of answered) this.#assign(name, this.#findAnswered(name));
    for (const name of open) this.#assign(name, this.#findStated(name), true);
    // A header that suggests two fields goes to the required one.
    for (const field of _.sortBy(open, (name) => !fields[name].isRequired)) {
      this.#assign(field, this.#findSuggested(field));
    }
    // With a key column, the file may only update records.
    const hasKey = context.keyFields?.some((field) => this.columns.has(field));
    _.forOwn(fields, ({ isRequired, isKey, isExpected }, field) => {
      if (this.#finalFields.has(field)) return;
      const isNeeded = isRequired ? isKey || !hasKey : isExpected?.(this);
      const isMissing = isNeeded && !this.columns.has(field);
      if (isMissing || this.#findAnswer(field) || this.#listRivals(field)[0]) {
        this.#askSource(field);
      }
    });
  }

  /** Whether the field has a column in which some cell is filled. */
  hasValues(field) {
    return isFilled(this.columns.get(field));
  }

  /** Whether a word in the header of the field's column matches `pattern`. */
  hasWord(field, pattern) {
    return this.columns.get(field)?.words.some((word) => pattern.test(word));
  }

  /** For a record that needs `field`: whether it is derived. If it has no source, that is asked. */
  isDerived(field) {
    return !this.hasValues(field) && this.#askSource(field) === "derived";
  }

  /** The columns that no field uses, and whose cells could be values of `field`. */
  listFree(field) {
    const isFree = (column) =>
      !column.field && canHold(column, this.fields[field]);
    return this.unmapped.filter(isFilled).filter(isFree);
  }

  #assign(field, source, isFinal) {
    if (!source || this.columns.has(field)) return;
    this.columns.set(field, source);
    this.questions.headers[field] = source.header;
    for (const column of source.parts ?? [source]) column.field ??= field;
    if (isFinal) this.#finalFields.add(field);
  }

  /** A null `name` leaves the columns out. Of several with one header, the user picks. */
  #assignMapped({ header, field: name }, matchHeader) {
    const key = normalizeHeader(header);
    const namesakes = _.filter(this.fileColumns, { key });
    if (namesakes.length === 0) {
      const headers = _.map(this.fileColumns, "header").join(", ");
      const message = `The file has no column “${header}”. Its columns are: ${headers}.`;
      throwRefusal(message, "invalid_mapping");
    }
    const isField = !name || Object.hasOwn(this.fields, name);
    const field = isField ? name : _.findLastKey(matchHeader(name));
    if (name && !field) {
      const message = `There is no field “${name}”. Choose one of: ${Object.keys(this.fields).join(", ")}.`;
      throwRefusal(message, "invalid_mapping");
    }
    for (const column of namesakes) {
      column.isMapped = !field || namesakes.length === 1;
      column.matches = { [field]: { rank: -1 } };
      if (field && column.isMapped) this.#assign(field, column, true);
    }
  }

  /** A column's number, "derived", "none", "value" or undefined. */
  #findAnswer = (field) => {
    const answer = this.questions.findAnswer(`${field}.column`);
    if (answer && answer !== "value") return answer;
    return this.questions.findAnswer(`${field}.value`) ? "value" : undefined;
  };

  #findAnswered(field) {
    const answer = this.#findAnswer(field);
    if (answer !== "value") return _.find(this.unmapped, { index: answer - 1 });
    const value = this.questions.findAnswer(`${field}.value`);
    const source = { words: [], texts: [value], getCell: () => value };
    return { ...source, header: this.fields[field].label, isConstant: true };
  }

  /** A header such as "onHandKg" comes from an export, and means only that field. */
  #findStated(field) {
    const isNamed = (column) => column.header === field && !column.field;
    const named = /[A-Z]/.test(field) && this.unmapped.find(isNamed);
    return (
      createTemplateColumn(this.preset?.columns[field], this.unmapped) ?? named
    );
  }

  #findSuggested(field) {
    const definition = this.fields[field];
    const takesAnyCell = definition.isRequired && !definition.hints;
    const candidates = this.unmapped
      .filter((column) => column.matches[field] && !column.field)
      .filter((column) => takesAnyCell || canHold(column, definition));
    const getRank = ({ matches }) => matches[field].rank;
    return _.orderBy(candidates, [isFilled, getRank], ["desc", "asc"])[0];
  }

  /** The free columns that could as well hold `field` as the one that it has. */
  #listRivals(field) {
    const { hints } = this.fields[field];
    const current = this.columns.get(field);
    const isVague = current?.matches?.[field]?.isVague;
    return this.listFree(field).filter(({ key, words, matches }) =>
      hints && !this.preset
        ? isVague || matches[field] || hints.test(words.join(" "))
        : key === current?.key || (isVague && matches[field]),
    );
  }

  #askSource = _.memoize((field) => {
    const definition = this.fields[field];
    const { label, isRequired, derivation, noneLabel = "Nowhere" } = definition;
    const current = this.columns.get(field);
    const others = current?.matches?.[field]
      ? this.#listRivals(field)
      : this.listFree(field);
    const columns = _.intersection(this.fileColumns, [current, ...others]);
    const columnOptions = columns.filter(isFilled).map(createColumnOption);
    const value = this.questions.findAnswer(`${field}.value`);
    const hasBasis = definition.derivedFrom?.some((name) =>
      this.hasValues(name),
    );
    const isDerivable = derivation && hasBasis !== false;
    const isEvident =
      isRequired && isDerivable && (this.preset || columnOptions.length === 0);
    const options = _.compact([
      ...(this.preset && value ? [] : columnOptions),
      isDerivable && { value: "derived", label: derivation },
      !isRequired && { value: "none", label: noneLabel },
      value && { value: "value", label: `${quoteCell(value)} for every row` },
    ]);
    const input = {
      id: `${field}.value`,
      label: "One value for every row",
      kind: definition.referenceKind,
      isDate: definition.notation === "date",
    };
    const answer =
      this.#findAnswer(field) ?? (isEvident ? "derived" : undefined);
    const properties = { field, options, input, answer };
    return this.questions.ask("source", { field, label }, properties);
  });
}
