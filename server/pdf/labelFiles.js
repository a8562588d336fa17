import { randomInt } from "node:crypto";
import { formatBagCode } from "@drumside/domain/codes/bagCode.js";
import {
  getBagLabelContent,
  listLabelTopUps,
} from "@drumside/domain/labels/bagLabels.js";
import { getLabelContent } from "@drumside/domain/labels/labelContent.js";
import {
  BAG_LABEL_FORMATS,
  LABEL_FORMATS,
} from "@drumside/domain/labels/labelFormats.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { readShelves } from "@drumside/domain/shelf/shelves.js";
import { createRecordSource } from "../records/createRecordSource.js";
import { drawBagLabel } from "./drawBagLabel.js";
import { renderLabels } from "./renderLabels.js";

const SERIAL_RADIX = 36;
const SERIAL_LIMIT = SERIAL_RADIX ** 6;

async function loadLabelContents(source, { kind, ids }, roastery) {
  const labelledRecords = await source.load(kind, ids);
  await source.load(
    "customers",
    labelledRecords.map(({ customerId }) => customerId),
  );
  return ids.map((id) =>
    getLabelContent(kind, requireRecord(source, kind, id), {
      records: source,
      roastery,
    }),
  );
}

export async function createLabelFile(database, roasteryId, input) {
  const source = createRecordSource(database, roasteryId);
  const [roastery] = await source.load("roasteries", [roasteryId]);
  const contents = await loadLabelContents(source, input, roastery);
  const content = await renderLabels(
    contents.flatMap((label) => Array(input.copyCount).fill(label)),
    {
      format: LABEL_FORMATS[input.format],
      startPosition: input.startPosition,
      roastery,
    },
  );
  const baseName =
    contents.length === 1
      ? `label-${contents[0].title}`
      : `labels-${input.kind}`;
  return { fileName: `${baseName}.pdf`, content };
}

async function loadBagLabelContents(source, bags, roastery) {
  const batches = await source.load(
    "roastedStock",
    bags
      .flatMap((item) => [item, ...item.topUps])
      .map(({ batchId }) => batchId),
  );
  await readShelves(
    source,
    [...bags, ...batches].map(({ productId }) => productId),
  );
  // Serials are not stored. They need only differ among the bags of one order.
  let serialNumber = randomInt(SERIAL_LIMIT);
  return bags.flatMap((item) => {
    const content = getBagLabelContent(source, item, roastery);
    const { batchNumber } = content;
    const topUps = listLabelTopUps(source, item);
    return Array.from({ length: item.qty }, () => {
      const serial = (serialNumber++).toString(SERIAL_RADIX);
      const barcodeText = formatBagCode({
        ...item,
        batchNumber,
        topUps,
        serial,
      });
      return { ...content, topUps, barcodeText };
    });
  });
}

export async function createBagLabelFile(database, roasteryId, input) {
  const source = createRecordSource(database, roasteryId);
  const [roastery] = await source.load("roasteries", [roasteryId]);
  const contents = await loadBagLabelContents(source, input.bags, roastery);
  const content = await renderLabels(contents, {
    format: BAG_LABEL_FORMATS[input.format],
    startPosition: input.startPosition,
    roastery,
    drawLabel: drawBagLabel,
  });
  return { fileName: "bag-labels.pdf", content };
}
