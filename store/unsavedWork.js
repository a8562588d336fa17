import { createScopedStorage } from "../sync/storage/scopedStorage.js";

const VALUE_PREFIX = "value:";

/** The device values that hold typing, by their name up to the first colon. */
const DRAFT_NOUNS = {
  stockCount: "stock count",
  cuppingDraft: "cupping",
  form: "open form",
};

const hasContent = (value) => Boolean(value) && value.length !== 0;

/** Resolves to a `{key, noun}` for each device value. Only drafts have a noun. */
async function classifyValues(scopedStorage) {
  const keys = (await scopedStorage.listKeys()).filter((key) =>
    key.startsWith(VALUE_PREFIX),
  );
  const values = await scopedStorage.readValues(keys);
  return keys.map((key, index) => ({
    key,
    noun: hasContent(values[index]) && DRAFT_NOUNS[key.split(":")[1]],
  }));
}

/** What `identity` has typed and not saved, in the user's words. */
export async function listDraftNouns(storage, identity) {
  const values = await classifyValues(createScopedStorage(storage, identity));
  return [...new Set(values.map(({ noun }) => noun).filter(Boolean))];
}

export async function eraseValuesExceptDrafts(storage, identity) {
  const scopedStorage = createScopedStorage(storage, identity);
  const values = await classifyValues(scopedStorage);
  await scopedStorage.removeKeys(
    values.filter(({ noun }) => !noun).map(({ key }) => key),
  );
}
