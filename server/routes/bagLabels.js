import { randomInt } from "node:crypto";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { formatBagCode } from "@drumside/domain/codes/bagCode.js";
import {
  bagLabelRequestSchema,
  getBagLabelContent,
} from "@drumside/domain/labels/bagLabels.js";
import { BAG_LABEL_FORMATS } from "@drumside/domain/labels/labelFormats.js";
import { readShelves } from "@drumside/domain/shelf/shelves.js";
import { sendDownload } from "../http/sendDownload.js";
import { createRecordSource } from "../records/createRecordSource.js";

const SERIAL_RADIX = 36;
const SERIAL_LIMIT = SERIAL_RADIX ** 6;

async function loadLabelContents(source, bags) {
  const batches = await source.load(
    "roastedStock",
    bags.map(({ batchId }) => batchId),
  );
  await readShelves(
    source,
    [...bags, ...batches].map(({ productId }) => productId),
  );
  // Serials are not stored. They need only differ among the bags of one order.
  let serialNumber = randomInt(SERIAL_LIMIT);
  return bags.flatMap((item) => {
    const content = getBagLabelContent(source, item);
    const { batchNumber } = content;
    return Array.from({ length: item.qty }, () => {
      const serial = (serialNumber++).toString(SERIAL_RADIX);
      const barcodeText = formatBagCode({ ...item, batchNumber, serial });
      return { ...content, barcodeText };
    });
  });
}

export async function registerBagLabelRoute(app, { database }) {
  const config = {
    summary: "Print one label for each bag",
    body: bagLabelRequestSchema,
    produces: "application/pdf",
  };
  app.post("/bag-labels", { config }, async ({ session, body }, reply) => {
    const input = parseInput(bagLabelRequestSchema, body);
    const source = createRecordSource(database, session.roasteryId);
    const contents = await loadLabelContents(source, input.bags);
    const [roastery] = await source.load("roasteries", [session.roasteryId]);
    // The PDF libraries load on first use, which saves memory and start time.
    const { renderLabels } = await import("../pdf/renderLabels.js");
    const { drawBagLabel } = await import("../pdf/drawBagLabel.js");
    const pdf = await renderLabels(contents, {
      format: BAG_LABEL_FORMATS[input.format],
      startPosition: input.startPosition,
      roastery,
      drawLabel: drawBagLabel,
    });
    return sendDownload(reply, "bag-labels.pdf", pdf);
  });
}
