import { buffer } from "node:stream/consumers";
import { getPrintCountry } from "@drumside/domain/team/printFormat.js";
import PDFDocument from "pdfkit";

/**
 * Resolves to the bytes of the PDF that `drawPages(document)` draws. The document
 * starts with no page and has no margins. `size` is a paper name or points.
 */
export function renderPdf({ title, size, roastery }, drawPages) {
  const document = new PDFDocument({
    size,
    // Han characters have national forms.
    lang: getPrintCountry(roastery) === "JP" ? "ja" : "en",
    margin: 0,
    autoFirstPage: false,
    info: { Title: title, Creator: "Drumside" },
  });
  drawPages(document);
  document.end();
  return buffer(document);
}
