import { isDeepStrictEqual } from "node:util";

export const DESK_WINDOW = { viewport: { width: 1280, height: 800 } };

/** Even a headless window paints a toolbar, unless `windowState` is "fullscreen". */
export async function setWindowState(page, windowState) {
  const session = await page.context().newCDPSession(page);
  const { windowId } = await session.send("Browser.getWindowForTarget");
  await session.send("Browser.setWindowBounds", {
    windowId,
    bounds: { windowState },
  });
  await session.detach();
}

/** Chromium refuses to resize a full-screen window. */
export async function resizePage(page, viewport) {
  if (isDeepStrictEqual(page.viewportSize(), viewport)) return;
  await setWindowState(page, "normal");
  await page.setViewportSize(viewport);
  await setWindowState(page, "fullscreen");
}
