import { LineBreaker } from "linebreak";
import { splitGraphemes } from "./textRuns.js";

const ELLIPSIS = "…";

/** Splits at Unicode line break opportunities. Spaces stay on their word. */
function splitWords(paragraph) {
  const breaker = new LineBreaker(paragraph);
  const words = [];
  let start = 0;
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) {
    words.push(paragraph.slice(start, next.position));
    start = next.position;
  }
  return words;
}

function* generateLines(text, { width, measureWidth }) {
  const canFit = (part, usedWidth) =>
    usedWidth + measureWidth(part.trimEnd()) <= width;

  for (const paragraph of text.split("\n")) {
    let line = "";
    let lineWidth = 0;
    for (const word of splitWords(paragraph)) {
      for (const part of canFit(word, 0) ? [word] : splitGraphemes(word)) {
        if (line && !canFit(part, lineWidth)) {
          yield line.trimEnd();
          line = "";
          lineWidth = 0;
        }
        line += part;
        lineWidth += measureWidth(part);
      }
    }
    if (line) yield line.trimEnd();
  }
}

function addEllipsis(line, { width, measureWidth }) {
  const graphemes = splitGraphemes(line);
  const getText = () => graphemes.join("") + ELLIPSIS;
  while (graphemes.length > 0 && measureWidth(getText()) > width) {
    graphemes.pop();
  }
  return getText();
}

/**
 * Returns `{lines, isTruncated}`. `options` is `{width, maxLines, measureWidth}`;
 * text past `maxLines` becomes an ellipsis.
 */
export function wrapText(text, options) {
  const lines = [];
  for (const line of generateLines(text, options)) {
    if (lines.length === options.maxLines) {
      lines.push(addEllipsis(lines.pop(), options));
      return { lines, isTruncated: true };
    }
    lines.push(line);
  }
  return { lines, isTruncated: false };
}
