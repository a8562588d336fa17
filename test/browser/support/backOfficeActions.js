import { expect } from "@playwright/test";
import { getInput, openFromMore, pressButton } from "./actions.js";

export async function openFromBackOffice(page, title) {
  await openFromMore(page, "Back office");
  await pressButton(page, title);
}

export async function fillInputs(scope, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getInput(scope, label).fill(text);
  }
}

export const chooseOption = (scope, name) =>
  scope.getByRole("radio", { name }).click();

/** Waits until the server holds a record of `kind` with these fields. */
export function expectStoredRecord(roastery, kind, fields) {
  return expect
    .poll(() => roastery.listRecords(kind))
    .toContainEqual(expect.objectContaining(fields));
}
