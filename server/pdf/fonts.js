import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import * as fontkit from "fontkit";
import woffConverter from "woff2sfnt-sfnt2woff";

const require = createRequire(import.meta.url);

const readPackageFile = (specifier) => readFileSync(require.resolve(specifier));

const FONT_READERS = {
  regular: () => readPackageFile("dejavu-fonts-ttf/ttf/DejaVuSans.ttf"),
  bold: () => readPackageFile("dejavu-fonts-ttf/ttf/DejaVuSans-Bold.ttf"),
  // fontkit inflates a WOFF's whole glyph table again for every glyph.
  unifont: () =>
    woffConverter.toSfnt(
      readPackageFile(
        "@fontsource/unifontex/files/unifontex-latin-400-normal.woff",
      ),
    ),
};

const fontsByName = new Map();

/** Parses a font on first use. All documents share it. */
export function getFont(fontName) {
  if (!fontsByName.has(fontName)) {
    fontsByName.set(fontName, fontkit.create(FONT_READERS[fontName]()));
  }
  return fontsByName.get(fontName);
}

/** DejaVu lacks Chinese, Japanese, Korean, Thai, Ethiopic and Indic scripts. */
export function chooseFontName(grapheme, isBold) {
  const fontName = isBold ? "bold" : "regular";
  const codePoint = grapheme.codePointAt(0);
  return getFont(fontName).hasGlyphForCodePoint(codePoint)
    ? fontName
    : "unifont";
}
