import { getInput, pressButton } from "./support/actions.js";
import { expect, test } from "./support/fixtures.js";

async function drawSignature(page) {
  const pad = page.getByRole("img", { name: "Signature pad" });
  await pad.hover({ position: { x: 40, y: 40 } });
  await page.mouse.down();
  await pad.hover({ position: { x: 160, y: 80 } });
  await page.mouse.up();
}

test("a packed order is loaded on the van and signed for", async ({
  roastery,
  openLink,
}) => {
  const { id: customerId } = await roastery.addCustomer({ round: "North" });
  const { id } = await roastery.addConfirmedOrder({
    customerId,
    fulfillment: "packed",
  });
  const page = await openLink("/app/van");

  await pressButton(page, "Load 1 order");
  await pressButton(page, "Delivered");
  await getInput(page, "Received by").fill("Kim");
  await drawSignature(page);
  await pressButton(page, "Save delivery");

  await expect
    .poll(() => roastery.getRecord("orders", id))
    .toMatchObject({
      fulfillment: "delivered",
      deliveryAttempts: [
        { recipientName: "Kim", signature: expect.stringMatching(/^M.+L/) },
      ],
    });
});
