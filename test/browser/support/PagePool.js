import { setWindowState } from "./viewports.js";

// A document of the app's origin keeps the renderer process, and reaches the storage.
export const IDLE_PATH = "/health";

/**
 * A worker's pages, each in its own context. A reused page keeps the app's
 * compiled code, which halves the time to open a device.
 */
export class PagePool {
  #idlePages = [];

  constructor(browser, serverUrl) {
    Object.assign(this, { browser, serverUrl });
  }

  async createPage(contextOptions) {
    const context = await this.browser.newContext({
      baseURL: this.serverUrl,
      ...contextOptions,
    });
    const page = await context.newPage();
    await setWindowState(page, "fullscreen");
    await page.goto(IDLE_PATH);
    return page;
  }

  acquirePage() {
    return this.#idlePages.pop() ?? this.createPage();
  }

  /** Resets the page's network, permissions, storage and history. */
  async releasePage(page) {
    const context = page.context();
    await context.setOffline(false);
    await page.goto(IDLE_PATH);
    await context.clearPermissions();
    const session = await context.newCDPSession(page);
    await session.send("Storage.clearDataForOrigin", {
      origin: this.serverUrl,
      storageTypes: "indexeddb,local_storage",
    });
    await session.send("Page.resetNavigationHistory");
    await session.detach();
    await page.evaluate(() => sessionStorage.clear());
    this.#idlePages.push(page);
  }
}
