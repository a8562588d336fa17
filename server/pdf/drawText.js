import { getOrCreate, memoize } from "@drumside/domain/values/collections.js";
import { getFont } from "./fonts.js";
import { splitRuns } from "./textRuns.js";
import { wrapText } from "./wrapText.js";

export const LINE_HEIGHT = 1.25;

const SHRINK_FACTOR = 0.85;

function normalizeText(text) {
  return text
    .normalize("NFC")
    .split("\n")
    .map((line) => line.replace(/[\s\p{Cc}]+/gu, " ").trim())
    .join("\n");
}

function selectFont(document, fontName, size) {
  return document
    .registerFont(fontName, getFont(fontName))
    .font(fontName, size);
}

function measureLine(document, line, size, isBold) {
  const isJapanese = document.options.lang === "ja";
  let width = 0;
  const runs = splitRuns(line, { isBold, isJapanese }).map((run) => {
    const offset = width;
    width += selectFont(document, run.fontName, size).widthOfString(run.text);
    return { ...run, offset };
  });
  return { runs, width };
}

// Wrapping measures the same words and graphemes many times, at several sizes.
const getUnitWidths = memoize(() => new Map(), new WeakMap());

/** The width of `text` at a font size of 1. */
function getUnitWidth(document, text, isBold) {
  return getOrCreate(
    getUnitWidths(document),
    `${Boolean(isBold)}:${text}`,
    () => measureLine(document, text, 1, isBold).width,
  );
}

/** Returns the `lines`, `size` and `height` that `drawText` would use. */
export function layOutText(document, text, options) {
  const { width, size, minSize = size, maxLines, isBold } = options;
  const { lines, isTruncated } = wrapText(normalizeText(text), {
    width,
    maxLines,
    measureWidth: (part) => size * getUnitWidth(document, part, isBold),
  });
  if (isTruncated && size > minSize) {
    const smallerSize = Math.max(minSize, size * SHRINK_FACTOR);
    return layOutText(document, text, { ...options, size: smallerSize });
  }
  return { lines, size, height: lines.length * size * LINE_HEIGHT };
}

/**
 * Draws text in any script, wrapped to `width`, with its top left at `x`, `y`.
 * It never adds a page. Returns the y coordinate below the text.
 *
 * - `size`, `isBold`, `align` ("left", "center" or "right")
 * - `maxLines`: longer text shrinks down to `minSize`, and is then truncated
 */
export function drawText(document, text, options) {
  const { x, y, width, isBold, align = "left" } = options;
  const { lines, size, height } = layOutText(document, text, options);
  lines.forEach((line, lineIndex) => {
    const measured = measureLine(document, line, size, isBold);
    const freeWidth = width - measured.width;
    const left =
      x + { left: 0, center: freeWidth / 2, right: freeWidth }[align];
    const baselineY = y + (lineIndex * LINE_HEIGHT + 1) * size;
    for (const run of measured.runs) {
      selectFont(document, run.fontName, size);
      document.text(run.text, left + run.offset, baselineY, {
        lineBreak: false,
        baseline: "alphabetic",
      });
    }
  });
  return y + height;
}
