import assert from "node:assert/strict";
import { test } from "node:test";
import { getFont } from "../../../server/pdf/fonts.js";
import { splitRuns } from "../../../server/pdf/textRuns.js";
import { wrapText } from "../../../server/pdf/wrapText.js";

const wrapToWidth = (text, width, maxLines) =>
  wrapText(text, { width, maxLines, measureWidth: (part) => [...part].length })
    .lines;

test("right-to-left words and their numbers are drawn in visual order", () => {
  const texts = splitRuns("רחוב הרצל 12").map(({ text }) => text);
  assert.deepEqual(texts, ["12 ", "הרצל", " ", "רחוב"]);
});

test("every character of a name in many scripts has a glyph", () => {
  const glyphs = splitRuns("Łódź Зерно 珈琲 カフェ 커피 กาแฟ ቡና कॉफ़ी مقهى", {
    isBold: true,
  }).flatMap(({ text, fontName }) => getFont(fontName).layout(text).glyphs);
  const missingGlyphCount = glyphs.filter(({ id }) => id === 0).length;
  assert.equal(missingGlyphCount, 0);
});

test("Asian scripts and Ethiopic are set in Noto Sans", () => {
  const text =
    "珈琲（臺灣）カフェ커피กาแฟቡናकॉफ़ीಕಾಫಿകാപ്പിகாபிకాఫీকফিકોફીਕੌਫੀකෝපිកាហ្វេကော်ဖီ";
  for (const { fontName } of splitRuns(text)) {
    assert.match(getFont(fontName).postscriptName, /^NotoSans/);
  }
});

test("text wraps between words", () => {
  assert.deepEqual(wrapToWidth("12 Quay Street", 8), ["12 Quay", "Street"]);
});

test("a word wider than the line is split", () => {
  assert.deepEqual(wrapToWidth("Ölmühle", 4), ["Ölmü", "hle"]);
});

test("text past maxLines becomes an ellipsis within the width", () => {
  assert.deepEqual(wrapToWidth("abcdefghij", 4, 2), ["abcd", "efg…"]);
});
