// Each probe runs inside the page, so it can use no outer variable.

export const getOrderRows = (page) =>
  page.getByRole("button", { name: /SO-\d+/ });

/** Resolves to a function that counts those of `rows` that have rendered since. */
export async function watchRenders(rows) {
  const probe = await rows.page().evaluateHandle(
    (elements) => {
      // React keeps an element's props on it, and replaces them at each render.
      const getProps = (element) =>
        Object.entries(element).find(([key]) =>
          key.startsWith("__reactProps"),
        )[1];
      const initialProps = elements.map(getProps);
      return () =>
        elements.filter(
          (element, index) =>
            !element.isConnected || getProps(element) !== initialProps[index],
        ).length;
    },
    await rows.elementHandles(),
  );
  return () => probe.evaluate((countRenders) => countRenders());
}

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
