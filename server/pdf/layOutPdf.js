import pdfmake from "pdfmake";
import { readFont } from "./fonts.js";
import { splitRuns } from "./textRuns.js";

// Fonts are handed over as bytes, and nothing else is loaded.
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(() => false);

// pdfmake widens a column to its longest word, even past the edge of the page.
const LONG_WORD = /\S{22}/u;

const addedFontNames = new Set();

function addFont(fontName) {
  if (addedFontNames.has(fontName)) return;
  pdfmake.addFonts({ [fontName]: { normal: readFont(fontName) } });
  addedFontNames.add(fontName);
}

function buildRuns(text, fontOptions) {
  const lines = text.normalize("NFC").split("\n");
  return lines.flatMap((line, index) => {
    const cleanLine = line.replace(/(?:[^\S\u00a0]|\p{Cc})+/gu, " ").trim();
    const runs = splitRuns(cleanLine, fontOptions).map((run) => {
      addFont(run.fontName);
      return { text: run.text, font: run.fontName };
    });
    return index === 0 ? runs : ["\n", ...runs];
  });
}

/**
 * Resolves to the bytes of the pdfmake document that `define(text)` returns.
 * `text(string, {isBold, ...style})` makes a node in the fonts that its scripts need.
 */
export function layOutPdf({ title, createdAt, isJapanese }, define) {
  const createText = (string, { isBold, ...style } = {}) => ({
    text: buildRuns(string, { isBold, isJapanese }),
    wordBreak: LONG_WORD.test(string) ? "break-all" : "normal",
    ...style,
  });
  const [{ font }] = buildRuns("A", {});
  const definition = define(createText);
  return pdfmake
    .createPdf({
      ...definition,
      // A fixed date makes every download of a document the same file.
      info: { title, creator: "Drumside", creationDate: new Date(createdAt) },
      defaultStyle: { ...definition.defaultStyle, font },
    })
    .getBuffer();
}
