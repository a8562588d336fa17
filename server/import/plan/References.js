import { createSupplier } from "@drumside/domain/buying/supplier.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import { normalizeCode } from "@drumside/domain/codes/normalizeCode.js";
import { createCustomer } from "@drumside/domain/customers/customer.js";
import { MAX_NAME_LENGTH } from "@drumside/domain/limits.js";
import {
  createProduct,
  getPlainProductLabel,
} from "@drumside/domain/products/product.js";
import { getUnitLabel } from "@drumside/domain/products/units.js";
import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { quoteCell } from "../cells/cellText.js";
import { EACH, isSameSize } from "../cells/packSizeType.js";
import { Catalog, normalizeName } from "./Catalog.js";
import { deriveRecordId } from "./deriveRecordIds.js";
import { resolveSize } from "./productSize.js";

const CREATE_COMMANDS = {
  customers: createCustomer,
  products: createProduct,
  suppliers: createSupplier,
};

const NAMED_RECORD_COUNT = 5;

// Such a line needs no question: it is a product that is not coffee.
const CHARGE_NAME =
  /^(shipping|delivery|freight|postage|carriage|courier|other)( (and|&) \w+| (fee|charge|cost)s?)?$/i;

export const describeEntry = (entry) =>
  entry.unit ? getPlainProductLabel(entry) : (entry.name ?? entry.code);

/** Finds the record that a cell names, or asks whether to match, create or skip it. */
export class References {
  #entriesByKey = new Map();
  #newEntries = new Map();
  #usedEntries = new Set();

  /** `texts` are all that `resolve` may get for `field`. */
  static async load(plan, field, texts, { canCreate = true } = {}) {
    const { fields, questions, roastery } = plan.context;
    const kind = fields[field].referenceKind;
    const distinctTexts = [...new Set(texts)].filter(Boolean);
    const references = Object.assign(new References(), {
      plan,
      field,
      kind,
      canCreate,
    });
    references.deriveId = (text) =>
      deriveRecordId(roastery.id, kind, normalizeCode(text));
    references.catalog = await Catalog.load(plan.context, kind, [
      ...distinctTexts,
      ...distinctTexts.map(references.deriveId),
      ...questions.listAnswerValues(),
    ]);
    return references;
  }

  /** `text` is a code or a name. A product that is created takes `name` and `size`. */
  resolve(text, { name, size } = {}) {
    const key = `${size} ${text}`;
    if (!this.#entriesByKey.has(key)) {
      this.#entriesByKey.set(key, this.#findEntry(text, name, size));
    }
    return this.#entriesByKey.get(key);
  }

  #findEntry(text, name, size) {
    const { catalog, field, kind } = this;
    const { questions, fields } = this.plan.context;
    const coded = catalog.findByCode(text);
    const isSized = size && size !== EACH;
    // A shop may give one SKU to every size of a coffee.
    const hasOtherSize =
      coded?.isCoffee && isSized && !isSameSize(coded.unit, size);
    const matches =
      coded && !hasOtherSize
        ? [coded]
        : catalog.findByName(coded ? (name ?? coded.name) : text, size);
    if (matches.length === 1) return matches[0];

    const label = isSized ? `${text} ${getUnitLabel(size)}` : text;
    const canCreate =
      this.canCreate && kind in CREATE_COMMANDS && matches.length === 0;
    const isCharge = kind === "products" && CHARGE_NAME.test(name ?? text);
    const problem =
      matches.length > 0
        ? `is the name of several ${kind}`
        : `is not among your ${kind}`;
    const answer = questions.askAboutValue(field, label, () => ({
      message: `${fields[field].label} ${quoteCell(label)}${name ? ` (${name})` : ""} ${problem}.`,
      problem: `${fields[field].label} ${quoteCell(label)} ${problem}`,
      options: [
        ...matches.map((entry) => ({
          value: entry.code,
          label: `${entry.code}, ${describeEntry(entry)}`,
        })),
        ...(canCreate
          ? [
              {
                value: "create",
                label: `Add it as a new ${RECORD_NOUNS[kind]}`,
              },
            ]
          : []),
      ],
      input: { label: `Match it to a ${RECORD_NOUNS[kind]}`, kind },
      answer: canCreate && isCharge ? "create" : undefined,
    }));
    const entry =
      canCreate && answer === "create"
        ? this.#buildEntry(label, text, name, isCharge ? EACH : size)
        : catalog.findByCode(answer);
    if (entry) return entry;
    throw new Refusal(
      "invalid_cell",
      `No ${RECORD_NOUNS[kind]} has the code ${quoteCell(answer)}`,
    );
  }

  /** A record that an earlier import created from `label` is found again, even if renamed. */
  #buildEntry(label, text, name, size) {
    const id = this.deriveId(label);
    const known = this.catalog.findByCode(id) ?? this.#newEntries.get(id);
    if (known) return known;
    // An invoice's description can be a paragraph.
    const fullName = (name ?? text)
      .split("\n")[0]
      .slice(0, MAX_NAME_LENGTH)
      .toWellFormed();
    const isProduct = this.kind === "products";
    const fields = isProduct
      ? resolveSize(fullName, size, this.plan.context.questions)
      : { name: fullName };
    const hasCode =
      name &&
      normalizeName(name) !== normalizeName(text) &&
      !this.catalog.isCodeTaken(text);
    const code = hasCode ? text : this.catalog.generateCode(fields.name);
    const entry = { isCoffee: true, ...fields, id, code, isNew: true };
    // Checked now, so that a name that is too long refuses only its rows.
    this.#buildInput({ ...entry, unitPrice: 0 });
    this.catalog.reserveCode(code);
    this.#newEntries.set(id, entry);
    return entry;
  }

  #buildInput(entry) {
    return parseInput(CREATE_COMMANDS[this.kind].input, {
      ...entry,
      sku: entry.code,
    });
  }

  /** Only a new record that an accepted row names is saved. A product's list price is its first. */
  markUsed(entry, unitPrice) {
    if (!entry.isNew) return;
    entry.unitPrice ??= unitPrice;
    this.#usedEntries.add(entry);
  }

  async createUsedRecords() {
    const { plan, kind } = this;
    const command = CREATE_COMMANDS[kind];
    for (const chunk of plan.context.iterateChunks(
      [...this.#usedEntries],
      "checking",
    )) {
      const changes = chunk.map((entry) => ({
        command,
        input: this.#buildInput(entry),
      }));
      await plan.runChanges(plan.createSource(), changes);
    }
    const names = [...this.#usedEntries]
      .slice(0, NAMED_RECORD_COUNT)
      .map(describeEntry);
    if (names.length === 0) return;
    const count = formatCount(
      this.#usedEntries.size,
      `new ${RECORD_NOUNS[kind]}`,
    );
    const rest = names.length < this.#usedEntries.size ? " and more" : "";
    plan.addNotice(`With ${count}: ${names.join("; ")}${rest}`, null);
  }
}
