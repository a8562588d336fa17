import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

async function withDocument(bytes, readDocument) {
  const document = await getDocument({ data: new Uint8Array(bytes) }).promise;
  try {
    return await readDocument(document);
  } finally {
    await document.destroy();
  }
}

async function readPage(page) {
  const { width, height } = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  return {
    width,
    height,
    text: items.map(({ str, hasEOL }) => (hasEOL ? `${str}\n` : str)).join(""),
    textBoxes: items
      .filter(({ str }) => str.trim())
      .map((item) => ({
        x: item.transform[4],
        y: height - item.transform[5] - item.height,
        width: item.width,
        height: item.height,
      })),
  };
}

/** Resolves to `{width, height, text, textBoxes}` for each page, in points. */
export function readPdfPages(bytes) {
  return withDocument(bytes, async (document) => {
    const pages = [];
    for (let number = 1; number <= document.numPages; number++) {
      pages.push(await readPage(await document.getPage(number)));
    }
    return pages;
  });
}

/** Resolves to a canvas with one page. */
export function renderPdfPage(bytes, { pageNumber = 1, dpi = 203 } = {}) {
  return withDocument(bytes, async (document) => {
    const page = await document.getPage(pageNumber);
    const viewport = page.getViewport({ scale: dpi / 72 });
    const { canvas } = document.canvasFactory.create(
      Math.ceil(viewport.width),
      Math.ceil(viewport.height),
    );
    await page.render({ canvas, viewport }).promise;
    return canvas;
  });
}
