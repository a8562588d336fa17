import { readFile } from "node:fs/promises";
import { setUpInvoicing } from "../support/invoicing.js";
import { readPdfPages } from "../support/pdf.js";
import { getRow, getVisibleText, pressButton } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

test("a shipped order is invoiced, downloaded, mailed and paid", async ({
  server,
  roastery,
  openLink,
}) => {
  const { addShippedOrder } = await setUpInvoicing(roastery);
  const email = "accounts@deli.test";
  const { id: customerId } = await roastery.addCustomer({ email });
  const order = await addShippedOrder({
    customerId,
    lines: [{ taxRatePct: 7 }],
  });
  const page = await openLink(`/app/orders/${order.id}`);

  await getRow(page, "Invoice this order").click();
  await pressButton(page, "Issue invoice");
  await expect(page.getByRole("heading", { name: "INV-0001" })).toBeVisible();

  const download = page.waitForEvent("download");
  await pressButton(page, "Download PDF");
  const [{ text }] = await readPdfPages(
    await readFile(await (await download).path()),
  );
  expect(text).toContain("€107.00");

  await pressButton(page, "E-mail");
  await pressButton(page, "Send it");
  expect((await server.inbox.takeMessage(email)).subject).toContain("INV-0001");

  await pressButton(page, "Record payment");
  await pressButton(page, "Save payment");
  await expect(getVisibleText(page, "Paid", { exact: true })).toBeVisible();
});
