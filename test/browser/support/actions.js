import { expect } from "@playwright/test";

export const getButton = (scope, name) =>
  scope.getByRole("button", { name, exact: true });

export const pressButton = (scope, name) => getButton(scope, name).click();

/** A card or row that is a button and contains `text`. */
export const getRow = (scope, text) =>
  scope.getByRole("button", { name: text });

/** Covered screens stay mounted, so plain text must be filtered by visibility. */
export const getVisibleText = (scope, text, options) =>
  scope.getByText(text, options).filter({ visible: true });

export const getInput = (scope, name) =>
  scope.getByRole("textbox", { name, exact: true });

export const getSheet = (page) => page.getByRole("dialog");

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export async function openFromMore(page, title) {
  await pressButton(page, "More");
  await getRow(page, title).click();
}

export async function requestCode(page, inbox, email) {
  inbox.markRead(email);
  await getInput(page, "E-mail address").fill(email);
  await pressButton(page, "Send code");
  const { code } = await inbox.takeMessage(email);
  return code;
}

export async function signIn(page, inbox, email) {
  const code = await requestCode(page, inbox, email);
  await getInput(page, "One-time code").fill(code);
}

/** Only a tab shows the sync chip. */
export function waitUntilLive(page) {
  return expect(getButton(page, "Sync status: Live")).toBeVisible({
    timeout: 30_000,
  });
}

export function setOffline(page, isOffline) {
  return page.context().setOffline(isOffline);
}

/** Drags a row "left" or "right" with real pointer events. */
export async function swipeRow(row, direction) {
  await row.hover();
  const { mouse } = row.page();
  const { x, y, width, height } = await row.boundingBox();
  const distance = direction === "right" ? 150 : -150;
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await mouse.up();
}
