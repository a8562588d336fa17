import assert from "node:assert/strict";
import { test } from "node:test";
import { deliverOrder } from "@drumside/domain/delivery/commands.js";
import { readPdfPages, renderPdfPage } from "../../support/pdf.js";
import { getSharedServer } from "../../support/sharedServer.js";
import { createTestRoastery } from "../../support/testRoastery.js";

const server = await getSharedServer();

async function fetchDeliveryNote(signature) {
  const roastery = await createTestRoastery(server);
  const { id } = await roastery.addConfirmedOrder({ fulfillment: "shipped" });
  await roastery.runCommand(deliverOrder, {
    id,
    recipientName: "Kim",
    signature,
  });
  const { tokens } = await roastery.createClient();
  const response = await fetch(`${server.url}/packing-slips`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${tokens.token}`,
      "content-type": "application/json",
    },
    body: JSON.stringify({ orderIds: [id] }),
  });
  return response.arrayBuffer();
}

/** The share of the page's height down to its last dark pixel. */
async function measureInkDepth(signature) {
  const pdf = await fetchDeliveryNote(signature);
  const canvas = await renderPdfPage(pdf, { dpi: 72 });
  const { width, height } = canvas;
  const { data } = canvas.getContext("2d").getImageData(0, 0, width, height);
  return data.findLastIndex((value) => value < 128) / data.length;
}

test("a delivered order's slip is a delivery note that names the recipient", async () => {
  const [page] = await readPdfPages(await fetchDeliveryNote(null));
  assert.match(page.text, /Delivery note SO-1001.*Received by Kim on/s);
});

test("the signature is drawn under the recipient's name", async () => {
  const unsignedDepth = await measureInkDepth(null);
  assert.ok((await measureInkDepth("M0 0L600 260")) > unsignedDepth + 0.1);
});
