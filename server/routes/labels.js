import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { getLabelContent } from "@drumside/domain/labels/labelContent.js";
import { LABEL_FORMATS } from "@drumside/domain/labels/labelFormats.js";
import { labelRequestSchema } from "@drumside/domain/labels/labelRequest.js";
import { requireRecord } from "@drumside/domain/records/guards.js";
import { sendDownload } from "../http/sendDownload.js";
import { createRecordSource } from "../records/createRecordSource.js";

async function loadLabelContents(source, { kind, ids }) {
  const labelledRecords = await source.load(kind, ids);
  await source.load(
    "customers",
    labelledRecords.map(({ customerId }) => customerId),
  );
  return ids.map((id) =>
    getLabelContent(kind, requireRecord(source, kind, id), source),
  );
}

export async function registerLabelRoute(app, { database }) {
  const config = {
    summary: "Print labels of lots, orders or customers",
    body: labelRequestSchema,
    produces: "application/pdf",
  };
  app.post("/labels", { config }, async ({ session, body }, reply) => {
    const input = parseInput(labelRequestSchema, body);
    const source = createRecordSource(database, session.roasteryId);
    const contents = await loadLabelContents(source, input);
    const [roastery] = await source.load("roasteries", [session.roasteryId]);
    // The PDF libraries load on first use, which saves memory and start time.
    const { renderLabels } = await import("../pdf/renderLabels.js");
    const pdf = await renderLabels(
      contents.flatMap((content) => Array(input.copyCount).fill(content)),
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
    return sendDownload(reply, `${baseName}.pdf`, pdf);
  });
}
