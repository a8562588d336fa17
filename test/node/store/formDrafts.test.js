import assert from "node:assert/strict";
import { test } from "node:test";
import { createDraftKey, createFormDrafts } from "../../../store/formDrafts.js";

const DRAFT = {
  key: "AdjustSheet",
  commandName: "adjustStock",
  clientId: "form",
  changedValues: { deltaKg: "5" },
  sheets: [],
};

/** `values` stands for the device's storage, by name. */
async function openDrafts(values, openChanges = []) {
  const drafts = createFormDrafts({
    readValue: async (name) => structuredClone(values[name]),
    writeValue: async (name, value) => Object.assign(values, { [name]: value }),
  });
  await drafts.loadDrafts(openChanges);
  return drafts;
}

async function recoverDraft(draft, openChanges) {
  const values = {};
  await (await openDrafts(values)).saveDraft(draft);
  const drafts = await openDrafts(values, openChanges);
  return drafts.findRecovered(draft.key, draft.commandName);
}

const createChange = (clientId, formerClientIds = []) => ({
  clientId,
  formerClientIds,
});

test("a draft is recovered by the next launch", async () => {
  assert.deepEqual(await recoverDraft(DRAFT), DRAFT);
});

test("a draft whose change is already queued is dropped", async () => {
  assert.equal(await recoverDraft(DRAFT, [createChange("form")]), undefined);
});

test("a correction is recovered while its change is still failed", async () => {
  const draft = { ...DRAFT, failedClientId: "failed" };
  assert.deepEqual(await recoverDraft(draft, [createChange("failed")]), draft);
});

test("a correction that is already resent is dropped", async () => {
  const draft = { ...DRAFT, failedClientId: "failed" };
  const resent = createChange("resent", ["failed"]);
  assert.equal(await recoverDraft(draft, [resent]), undefined);
});

test("a restored draft is not offered to a second form", async () => {
  const drafts = await openDrafts({ "form:drafts": [DRAFT] });
  drafts.markRestored(DRAFT.key);
  assert.equal(drafts.findRecovered(DRAFT.key, DRAFT.commandName), undefined);
});

test("a link's text params name the same form as the original params", () => {
  assert.equal(
    createDraftKey("LotEditor", { opensLot: "true", code: "A" }),
    createDraftKey("LotEditor", { code: "A", opensLot: true, id: undefined }),
  );
});

test("forms of different records have different keys", () => {
  assert.notEqual(
    createDraftKey("CountSheet", { lot: { id: "first" } }),
    createDraftKey("CountSheet", { lot: { id: "second" } }),
  );
});
