import path from "node:path";
import {
  createLimitRefusal,
  MAX_UNPACKED_BYTES,
} from "@drumside/domain/transfer/importLimits.js";
import { unzipSync } from "fflate";
import { getFormatFromId } from "numfmt";
import { RichText } from "./RichText.js";
import { scanXml } from "./scanXml.js";

const isXmlPart = ({ name }) => /^xl\/.*\.(xml|rels)$/.test(name);

/** fflate never allocates more than the size that an entry declares. */
function unpackParts(bytes) {
  let unpackedByteCount = 0;
  unzipSync(bytes, {
    filter(entry) {
      if (isXmlPart(entry)) {
        unpackedByteCount += Math.max(entry.size, entry.originalSize);
      }
      return false;
    },
  });
  if (unpackedByteCount > MAX_UNPACKED_BYTES) {
    throw createLimitRefusal("unpackedBytes");
  }
  return unzipSync(bytes, { filter: isXmlPart });
}

function listRelatedParts(parts) {
  const relatedParts = [];
  scanXml(parts["xl/_rels/workbook.xml.rels"], {
    onOpen: {
      Relationship: ({ Id, Type, Target }) =>
        relatedParts.push({
          id: Id,
          type: path.posix.basename(Type),
          bytes: parts[path.posix.resolve("/xl", Target).slice(1)],
        }),
    },
  });
  return relatedParts;
}

function readSharedStrings(bytes) {
  const strings = [];
  const richText = new RichText();
  scanXml(bytes, {
    onOpen: richText.onOpen,
    onClose: {
      ...richText.onClose,
      si: () => strings.push(richText.takeText()),
    },
  });
  return strings;
}

// A built-in currency format shows the reader's local sign, not always "$".
const getBuiltInFormat = (id) =>
  getFormatFromId(Number(id))?.replace(/"?\$"?/g, "");

/** The number format of each cell style, by style index. */
function readNumberFormats(bytes) {
  const customFormats = new Map();
  const formats = [];
  let isInCellStyles = false;
  scanXml(bytes, {
    onOpen: {
      numFmt: ({ numFmtId, formatCode }, decodeEntities) =>
        customFormats.set(numFmtId, decodeEntities(formatCode)),
      cellXfs: () => (isInCellStyles = true),
      xf({ numFmtId = "0" }) {
        if (!isInCellStyles) return;
        formats.push(customFormats.get(numFmtId) ?? getBuiltInFormat(numFmtId));
      },
    },
  });
  return formats;
}

/** Returns `{sheets, sharedStrings, numberFormats, uses1904Dates}` of an .xlsx file. */
export function openWorkbook(bytes) {
  const parts = unpackParts(bytes);
  const relatedParts = listRelatedParts(parts);
  const sheets = [];
  let uses1904Dates = false;
  scanXml(parts["xl/workbook.xml"], {
    onOpen: {
      workbookPr({ date1904 }) {
        uses1904Dates ||= ["1", "true"].includes(date1904);
      },
      sheet({ name, state = "visible", "r:id": partId }, decodeEntities) {
        const part = relatedParts.find(({ id }) => id === partId);
        if (state === "visible" && part.type === "worksheet") {
          sheets.push({ name: decodeEntities(name), bytes: part.bytes });
        }
      },
    },
  });

  function readOptionalPart(partType, readPart) {
    const part = relatedParts.find(({ type }) => type === partType);
    return part?.bytes ? readPart(part.bytes) : [];
  }

  return {
    sheets,
    uses1904Dates,
    sharedStrings: readOptionalPart("sharedStrings", readSharedStrings),
    numberFormats: readOptionalPart("styles", readNumberFormats),
  };
}
