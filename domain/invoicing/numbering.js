import { z } from "zod";
import { createFieldRefusal } from "../changes/createFieldRefusal.js";
import { Refusal } from "../changes/Refusal.js";
import { assertAdmin } from "../team/user.js";
import { timestampSchema } from "../values/schemas.js";
import {
  continueAt,
  createNumberSchema,
  createSeries,
  getNextNumber,
  isCountUsed,
  markNumberUsed,
  parseNumber,
} from "./numberSeries.js";

// A roastery's numbering stays on the server, under the roastery's id. A restore
// sets its `restoredAt` and locks it: numbers past the backup may be on paper.

const FIELDS_BY_KIND = {
  invoices: "invoiceNumber",
  creditNotes: "creditNoteNumber",
};

export const DOCUMENT_KINDS = Object.keys(FIELDS_BY_KIND);

export const INITIAL_NUMBERING = {
  invoices: createSeries("INV-"),
  creditNotes: createSeries("CN-"),
  restoredAt: null,
  isLocked: false,
};

export const readNumbering = (source, roastery) =>
  source.load("numberings", [roastery?.id]);

export const getNumbering = ({ records, roastery }) =>
  records.get("numberings", roastery.id) ?? {
    ...INITIAL_NUMBERING,
    id: roastery.id,
  };

function assertUnlocked({ isLocked }) {
  if (isLocked) {
    throw new Refusal(
      "numbering_locked",
      "The server was restored from a backup. Before anything is issued, an admin must confirm the next numbers under Invoices.",
    );
  }
}

function storeNumber(numbering, kind, number) {
  const series = markNumberUsed(numbering[kind], number);
  return { number, numberings: [{ ...numbering, [kind]: series }] };
}

/** Returns the next `number` of `kind`, and the `numberings` to store. A device gets null. */
export function takeNextNumber(context, kind) {
  if (context.isPrediction) return { number: null, numberings: [] };
  const numbering = getNumbering(context);
  assertUnlocked(numbering);
  return storeNumber(numbering, kind, getNextNumber(numbering[kind]));
}

export function assertRestored(context) {
  if (!context.isPrediction && !getNumbering(context).restoredAt) {
    throw new Refusal(
      "not_restored",
      "An issued document can be sent again only after a restore",
    );
  }
}

/** Like `takeNextNumber`, for a document that a restore lost. */
export function reclaimNumber(context, kind, number) {
  assertRestored(context);
  const numbering = getNumbering(context);
  const isUsed = context.isPrediction
    ? context.records.findBy(kind, "number", number).length > 0
    : isCountUsed(numbering[kind], parseNumber(number).count);
  if (isUsed) {
    throw new Refusal(
      "number_in_use",
      `${number} was issued before the restore, and its number has since been given to another document. Tell your accountant.`,
    );
  }
  return storeNumber(numbering, kind, number);
}

function assertCanContinueAt(series, number, { field, canSkip, canRestart }) {
  const { count } = parseNumber(number);
  const isUnused = series.first === null && (canRestart || series.next === 1);
  if (count === series.next || isUnused) return;
  if (count > series.next && canSkip) return;
  const reason =
    count < series.next ? "A number is used only once" : "Numbers have no gaps";
  throw createFieldRefusal(
    "number_out_of_sequence",
    field,
    `${reason}. The next free one is ${getNextNumber(series)}`,
  );
}

function assertDistinctPrefixes({ invoices, creditNotes }) {
  if (invoices.prefix.toUpperCase() === creditNotes.prefix.toUpperCase()) {
    throw createFieldRefusal(
      "invalid_input",
      "creditNoteNumber",
      "Credit notes need a prefix of their own, such as CN-",
    );
  }
}

function applyNumbers(numbering, input, kinds, canSkip) {
  const updated = { ...numbering };
  // After a restore, the numbers below a confirmed one are on paper.
  const canRestart = numbering.restoredAt === null || numbering.isLocked;
  for (const kind of kinds) {
    const field = FIELDS_BY_KIND[kind];
    if (!input[field]) continue;
    assertCanContinueAt(numbering[kind], input[field], {
      field,
      canSkip,
      canRestart,
    });
    updated[kind] = continueAt(numbering[kind], input[field]);
  }
  assertDistinctPrefixes(updated);
  return updated;
}

function updateNumbering(numbering, { input, at }) {
  const { restoredAt, isLocked } = numbering;
  const knowsRestore = (input.restoredAt ?? null) === restoredAt;
  if (!knowsRestore && at < restoredAt) {
    // A device has sent it again. It says nothing about the numbers used since.
    const unusedKinds = DOCUMENT_KINDS.filter(
      (kind) => isLocked && numbering[kind].first === null,
    );
    return applyNumbers(numbering, input, unusedKinds, false);
  }
  const isConfirmation =
    knowsRestore && Boolean(input.invoiceNumber && input.creditNoteNumber);
  if (!isConfirmation) assertUnlocked(numbering);
  const updated = applyNumbers(numbering, input, DOCUMENT_KINDS, isLocked);
  return { ...updated, isLocked: false };
}

export const setNextNumbers = {
  name: "setNextNumbers",
  method: "POST",
  path: "/invoice-numbers",
  entity: "numberings",
  op: "action",
  input: z.object({
    invoiceNumber: createNumberSchema("Next invoice number").optional(),
    creditNoteNumber: createNumberSchema("Next credit note number").optional(),
    restoredAt: timestampSchema
      .nullish()
      .describe("The restore that both numbers confirm, as GET names it"),
  }),
  read: (source, input, { roastery }) => readNumbering(source, roastery),
  apply(context) {
    assertAdmin(context.actor);
    if (context.isPrediction) return { records: {} };
    const numbering = updateNumbering(getNumbering(context), context);
    return { records: { numberings: [numbering] } };
  },
  describe: () => "Set the next invoice and credit note numbers",
};
