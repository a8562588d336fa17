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
    return context.newPage();
  }

  acquirePage() {
    return this.#idlePages.pop() ?? this.createPage();
  }

  /** Resets the page's network, storage and history. */
  async releasePage(page) {
    const context = page.context();
    await context.setOffline(false);
    // A document of the same origin keeps the renderer process.
    await page.goto("/health");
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
