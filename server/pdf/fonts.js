import { readFileSync } from "node:fs";
import { memoize } from "@drumside/domain/values/collections.js";
import * as fontkit from "fontkit";
import woffConverter from "woff2sfnt-sfnt2woff";

const readPackageFile = (specifier) =>
  readFileSync(new URL(import.meta.resolve(specifier)));

// fontkit inflates a WOFF's whole glyph table again for every glyph.
const readWoffFile = (specifier) =>
  woffConverter.toSfnt(readPackageFile(specifier));

/** These packages ship a `fonts` directory, but export only their entry point. */
function defineCjkFamily(scripts, packageName, filePrefix) {
  function readFile(isBold) {
    const path = `../fonts/${filePrefix}-${isBold ? "Bold" : "Regular"}.otf`;
    return readFileSync(new URL(path, import.meta.resolve(packageName)));
  }
  return { scripts, readFile };
}

function defineScriptFamily(scripts, name) {
  function readFile(isBold) {
    const fileName = `noto-sans-${name}-${name}-${isBold ? 700 : 400}-normal.woff`;
    return readWoffFile(`@fontsource/noto-sans-${name}/files/${fileName}`);
  }
  return { scripts, readFile };
}

// The ranges are CJK punctuation, kana and symbols, and the full-width forms.
const CJK_SCRIPTS = /[\p{sc=Han}\u3000-\u33ff\uff00-\uffef]/u;

// In order of precedence. `scripts` keeps a font from loading for other text.
const FAMILIES = {
  dejaVu: {
    scripts: /./u,
    readFile: (isBold) =>
      readPackageFile(
        `dejavu-fonts-ttf/ttf/DejaVuSans${isBold ? "-Bold" : ""}.ttf`,
      ),
  },
  japanese: {
    ...defineCjkFamily(CJK_SCRIPTS, "@embedpdf/fonts-jp", "NotoSansJP"),
    isJapaneseOnly: true,
  },
  han: defineCjkFamily(CJK_SCRIPTS, "@embedpdf/fonts-sc", "NotoSansHans"),
  hangul: defineCjkFamily(/\p{sc=Hangul}/u, "@embedpdf/fonts-kr", "NotoSansKR"),
  thai: defineScriptFamily(/\p{sc=Thai}/u, "thai"),
  khmer: defineScriptFamily(/\p{sc=Khmer}/u, "khmer"),
  myanmar: defineScriptFamily(/\p{sc=Myanmar}/u, "myanmar"),
  ethiopic: defineScriptFamily(/\p{sc=Ethiopic}/u, "ethiopic"),
  devanagari: defineScriptFamily(/\p{scx=Devanagari}/u, "devanagari"),
  bengali: defineScriptFamily(/\p{sc=Bengali}/u, "bengali"),
  gujarati: defineScriptFamily(/\p{sc=Gujarati}/u, "gujarati"),
  gurmukhi: defineScriptFamily(/\p{sc=Gurmukhi}/u, "gurmukhi"),
  kannada: defineScriptFamily(/\p{sc=Kannada}/u, "kannada"),
  malayalam: defineScriptFamily(/\p{sc=Malayalam}/u, "malayalam"),
  sinhala: defineScriptFamily(/\p{sc=Sinhala}/u, "sinhala"),
  tamil: defineScriptFamily(/\p{sc=Tamil}/u, "tamil"),
  telugu: defineScriptFamily(/\p{sc=Telugu}/u, "telugu"),
};

// Covers nearly every other script, but is pixelated and has no bold.
const UNIFONT = "@fontsource/unifontex/files/unifontex-latin-400-normal.woff";

export function readFont(fontName) {
  if (fontName === UNIFONT) return readWoffFile(UNIFONT);
  const [familyName, weight] = fontName.split(":");
  return FAMILIES[familyName].readFile(weight === "bold");
}

/** Parses a font on first use. All documents share it. */
export const getFont = memoize((fontName) =>
  fontkit.create(readFont(fontName)),
);

/** The name of the first font that has a glyph for `grapheme`. */
export function chooseFontName(grapheme, { isBold, isJapanese }) {
  for (const [familyName, family] of Object.entries(FAMILIES)) {
    if (family.isJapaneseOnly && !isJapanese) continue;
    const fontName = `${familyName}:${isBold ? "bold" : "regular"}`;
    if (
      family.scripts.test(grapheme) &&
      getFont(fontName).hasGlyphForCodePoint(grapheme.codePointAt(0))
    ) {
      return fontName;
    }
  }
  return UNIFONT;
}
