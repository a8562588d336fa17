import { normalizeText } from "../cells/cellText.js";

/** Decodes a workbook string, which holds control characters as "_x000D_". */
export function decodeWorkbookText(text) {
  return normalizeText(
    text.replace(/_x([\dA-F]{4})_/g, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );
}

/** `scanXml` handlers that join a string's runs and skip its phonetic hints. */
export class RichText {
  #text = "";
  #isPhonetic = false;

  onOpen = { rPh: () => (this.#isPhonetic = true) };

  onClose = {
    rPh: () => (this.#isPhonetic = false),
    t: (run) => {
      if (!this.#isPhonetic) this.#text += run;
    },
  };

  takeText() {
    const text = decodeWorkbookText(this.#text);
    this.#text = "";
    return text;
  }
}
