import { createSupplier } from "@drumside/domain/buying/supplier.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { MAX_NAME_LENGTH } from "@drumside/domain/limits.js";
import { createProduct } from "@drumside/domain/products/product.js";
import { getUnitLabel } from "@drumside/domain/products/units.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import _ from "lodash";
import { quoteCell } from "../cells/cellText.js";
import { EACH, isSameSize, resolveSize } from "../cells/packSizes.js";
import { throwRefusal } from "../refusals.js";
import {
  Catalog,
  deriveRecordId,
  describeEntry,
  normalizeName,
} from "./Catalog.js";

const CREATE_COMMANDS = {
  customers: createCustomer,
  products: createProduct,
  suppliers: createSupplier,
};

const NAMED_RECORD_COUNT = 5;
const MAX_NOTE_LENGTH = 50;

// Such a line needs no question: it is a product that is not coffee.
const CHARGE_NAME =
  /^(shipping|delivery|freight|postage|carriage|courier|other)( (and|&) \w+| (fee|charge|cost)s?)?$/i;

const createOption = (entry) => ({
  value: entry.code,
  label: `${entry.code}, ${describeEntry(entry)}`,
});

/** Finds the record that a cell of `field` names, or asks whether to match, create or skip it. */
export class References extends Catalog {
  newEntries = new Map();

  constructor(plan, field) {
    super(plan.fields[field].referenceKind);
    Object.assign(this, { plan, field, noun: RECORD_NOUNS[this.kind] });
  }

  /** `resolveEntry` may get the field's cells in `rows`, and `otherTexts`. */
  loadNamed(rows, otherTexts = []) {
    const cells = rows.map(({ values }) => values[this.field]);
    const texts = _.compact(_.union(cells, otherTexts));
    const ids = texts.map((text) => this.#deriveId(text));
    const answers = this.plan.questions.listAnswerValues();
    return this.loadEntries(this.plan, [...texts, ...ids, ...answers]);
  }

  #deriveId(text) {
    return deriveRecordId(this.plan.roastery, this.kind, normalizeCode(text));
  }

  /** `text` is a code or a name. A product that is created takes `size` and `name`. */
  resolveEntry = _.memoize(this.#findEntry, (text, size) => `${size} ${text}`);

  /** The entry that `text` stands for without a new question, if any. */
  findKnown(text = "") {
    const id = this.#deriveId(text);
    const answer = this.plan.questions.findAnswer(`${this.field}:${text}`);
    const [named, rival] = this.findByName(text);
    const created = this.findByCode(id) ?? this.newEntries.get(id);
    return (
      this.findByCode(answer ?? text) ?? created ?? (rival ? undefined : named)
    );
  }

  #findEntry(text, size, name) {
    const { field, kind, noun, plan } = this;
    const coded = this.findByCode(text);
    const isSized = size && size !== EACH;
    // A shop may give one SKU to every size of a coffee.
    const hasOtherSize =
      coded?.isCoffee && isSized && !isSameSize(coded.unit, size);
    if (coded && !hasOtherSize) return coded;
    const matches = this.findByName(coded ? (name ?? coded.name) : text, size);
    if (matches.length === 1) return matches[0];

    const { label, isCreatable } = plan.fields[field];
    const canCreate = isCreatable && matches.length === 0;
    const isCharge = kind === "products" && CHARGE_NAME.test(name ?? text);
    const title = isSized ? `${text} ${getUnitLabel(size)}` : text;
    const fault =
      matches.length > 0
        ? `is the name of several ${kind}`
        : `is not among your ${kind}`;
    const options = canCreate
      ? { create: `Add it as a new ${noun}` }
      : matches.map(createOption);
    const note = name
      ? ` (${_.truncate(name, { length: MAX_NOTE_LENGTH })})`
      : "";
    const input = { label: `Match it to a ${noun}`, kind };
    const answer = plan.questions.ask(
      "reference",
      { field, label, text: title, fault, note },
      { options, input, answer: canCreate && isCharge ? "create" : undefined },
    );
    if (canCreate && answer === "create") {
      return this.#buildEntry(title, text, isCharge ? EACH : size, name);
    }
    const message = `No ${noun} has the code ${quoteCell(answer)}`;
    return this.findByCode(answer) ?? throwRefusal(message);
  }

  /** A record that an earlier import created for `title` is found again, even if renamed. */
  #buildEntry(title, text, size, name = text) {
    const id = this.#deriveId(title);
    const known = this.findByCode(id) ?? this.newEntries.get(id);
    if (known) return known;
    // An invoice's description can be a paragraph.
    const line = name.split("\n")[0].slice(0, MAX_NAME_LENGTH).toWellFormed();
    const fields =
      this.kind === "products"
        ? resolveSize(line, size, this.plan.questions)
        : { name: line };
    const isCode =
      normalizeName(name) !== normalizeName(text) &&
      !this.takenCodes.has(normalizeCode(text));
    const code = isCode ? text : this.generateCode(fields.name);
    const entry = { isCoffee: true, ...fields, id, code, sku: code };
    // Checked now, so that a code that is too long refuses only its rows.
    parseInput(CREATE_COMMANDS[this.kind].input, { ...entry, unitPrice: 0 });
    this.takenCodes.add(normalizeCode(code));
    this.newEntries.set(id, entry);
    return entry;
  }

  /** Plans the new records that one of the planned `referrers` names. */
  async createUsedRecords(referrers) {
    const ids = _.uniq(_.map(referrers, this.field));
    const entries = ids.flatMap((id) => this.newEntries.get(id) ?? []);
    if (entries.length === 0) return;
    const command = CREATE_COMMANDS[this.kind];
    for (const chunk of this.plan.iterateChunks(entries)) {
      const inputs = chunk.map((entry) => parseInput(command.input, entry));
      await this.plan.runChanges(inputs.map((input) => ({ command, input })));
    }
    const names = entries.slice(0, NAMED_RECORD_COUNT).map(describeEntry);
    const count = formatCount(entries.length, `new ${this.noun}`);
    const rest = names.length < entries.length ? " and more" : "";
    this.plan.addNotice(`With ${count}: ${names.join("; ")}${rest}`, null);
  }
}
