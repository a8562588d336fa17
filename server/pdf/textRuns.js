import createBidi from "bidi-js";
import { chooseFontName } from "./fonts.js";

const bidi = createBidi();
const graphemeSegmenter = new Intl.Segmenter("en", { granularity: "grapheme" });

const RTL_SCRIPT = /^[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const LETTER = /^\p{L}/u;

export function splitGraphemes(text) {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

function listGraphemesInVisualOrder(line) {
  const embedding = bidi.getEmbeddingLevels(line);
  const mirrored = bidi.getMirroredCharactersMap(line, embedding.levels);
  const graphemesByIndex = new Map();
  for (const { index, segment } of graphemeSegmenter.segment(line)) {
    graphemesByIndex.set(index, mirrored.get(index) ?? segment);
  }
  return bidi
    .getReorderedIndices(line, embedding)
    .flatMap((index) => graphemesByIndex.get(index) ?? []);
}

// fontkit reverses any run in a right-to-left script, so its letters stay in
// logical order, and each of its digits and signs is a run of its own.
function getRunType(grapheme) {
  if (!RTL_SCRIPT.test(grapheme)) return "ltr";
  return LETTER.test(grapheme) ? "rtl" : "isolated";
}

/** Splits a line into `{text, fontName}` runs, ordered from left to right. */
export function splitRuns(line, fontOptions = {}) {
  const runs = [];
  for (const grapheme of listGraphemesInVisualOrder(line)) {
    const fontName = chooseFontName(grapheme, fontOptions);
    const type = getRunType(grapheme);
    const run = runs.at(-1);
    if (
      type === "isolated" ||
      run?.type !== type ||
      run.fontName !== fontName
    ) {
      runs.push({ text: grapheme, fontName, type });
    } else {
      run.text = type === "rtl" ? grapheme + run.text : run.text + grapheme;
    }
  }
  return runs;
}
