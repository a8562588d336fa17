// Each probe runs inside the page, so it can use no outer variable.

export const getOrderRows = (page) =>
  page.getByRole("button", { name: /SO-\d+/ });

/** Scrolls Orders past `rowCount` rows, and resolves to the most mounted at once. */
export function scrollOrders(page, rowCount) {
  return getOrderRows(page)
    .first()
    .evaluate(async (firstRow, targetCount) => {
      let list = firstRow;
      while (getComputedStyle(list).overflowY !== "auto") {
        list = list.parentElement;
      }
      const seenTexts = new Set();
      let maxMountedCount = 0;
      while (seenTexts.size < targetCount) {
        list.scrollTop += list.clientHeight;
        await new Promise(requestAnimationFrame);
        const rows = list.querySelectorAll("[role=button]");
        for (const row of rows) seenTexts.add(row.textContent);
        maxMountedCount = Math.max(maxMountedCount, rows.length);
      }
      return maxMountedCount;
    }, rowCount);
}
