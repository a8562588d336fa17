import { updateCustomer } from "@drumside/domain/customers/customer.js";
import { updateLot } from "@drumside/domain/inventory/lot.js";
import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { createInitialScores } from "@drumside/domain/quality/cuppingForms.js";
import { act } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { createDeviceValues } from "../../../store/deviceValues.js";
import {
  expectFieldText,
  expectText,
  fillField,
  findButton,
  findHeading,
  pressButton,
} from "../support/actions.js";
import { enterAdjustment } from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import { getPastDate } from "../support/roastingRecords.js";
import { testScreen } from "../support/screenTests.js";

afterEach(() => getLinkingURL.mockReset());

async function expectOrderList() {
  expect(await findHeading("Orders")).toBeVisible();
}

function getDeviceValues({ services, roastery }) {
  return createDeviceValues(services.storage, {
    apiUrl: services.apiUrl,
    roasteryId: roastery.id,
    userId: roastery.admin.id,
  });
}

/** Resolves to the phone, with 5 kg typed into the Adjust sheet of its 60 kg `lot`. */
async function typeAdjustment() {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  await phone.openWorkspace();
  await enterAdjustment(lot, "5");
  return { ...phone, lot };
}

/** Resolves to the draft order whose quantity is now 9 in the editor. */
async function typeQuantity(phone) {
  const order = await phone.roastery.addDraft();
  await phone.openScreen({ orderId: order.id });
  await fillField("Quantity", "9");
  return order;
}

/** Opens `link` only once the relaunched app has a teammate's latest edits. */
async function relaunchAndSync(phone, link) {
  getLinkingURL.mockReturnValue("drumside://app/orders");
  phone.relaunchApp();
  await findButton("Sync status: Live");
  await phone.openLink(link);
}

test("a sheet comes back after a kill, and saves its input", async () => {
  const phone = await typeAdjustment();
  phone.relaunchApp();
  await expectFieldText("Amount", "5");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", phone.lot.id, { onHandKg: "55.000" });
});

test("a start on a linked screen syncs a cache that has history", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot({ onHandKg: "60" });
  const at = `${getPastDate(20)}T10:00:00.000Z`;
  await phone.roastery.addConfirmedOrder({ fulfillment: "delivered", at });
  await phone.openWorkspace();
  await act(() => jest.advanceTimersByTimeAsync(5000));
  getLinkingURL.mockReturnValue(`drumside://app/lots/${lot.id}`);
  phone.relaunchApp();
  await findHeading(lot.code);
  await act(() =>
    phone.roastery.runCommand(updateLot, { id: lot.id, code: "NEW-1" }),
  );
  expect(await findHeading("NEW-1")).toBeVisible();
});

test("a sheet comes back after the session ends", async () => {
  const phone = await typeAdjustment();
  await act(() => phone.backend.endAllSessions());
  await phone.signIn();
  await expectFieldText("Amount", "5");
});

test("a saved form does not come back", async () => {
  const phone = await typeAdjustment();
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", phone.lot.id, { onHandKg: "55.000" });
  phone.relaunchApp();
  await expectOrderList();
});

test("a form that was saved just before the kill is not applied twice", async () => {
  const phone = await typeAdjustment();
  const { readValue, writeValue } = getDeviceValues(phone);
  const drafts = await readValue("form:drafts");
  await pressButton("Save adjustment");
  await phone.expectStoredRecord("lots", phone.lot.id, { onHandKg: "55.000" });
  await writeValue("form:drafts", drafts);

  phone.relaunchApp();
  await pressButton("Save adjustment");
  await pressButton("Back");
  await findButton("Sync status: Live");

  await phone.expectStoredRecord("lots", phone.lot.id, { onHandKg: "55.000" });
});

test("a new link opens first, and the sheet keeps its input", async () => {
  const phone = await typeAdjustment();
  await relaunchAndSync(phone, `drumside://app/lots/${phone.lot.id}`);
  await pressButton("Adjust");
  await expectFieldText("Amount", "5");
});

testScreen(
  "OrderEditor",
  "asks before it drops restored input",
  async (phone) => {
    await typeQuantity(phone);
    phone.relaunchApp();
    await expectFieldText("Quantity", "9");
    await pressButton("Back");
    await pressButton("Discard");
    await expectOrderList();
    phone.relaunchApp();
    await expectOrderList();
  },
);

testScreen("OrderEditor", "restores the version it opened", async (phone) => {
  const { id, version, lines } = await typeQuantity(phone);
  await phone.roastery.runCommand(updateOrder, {
    id,
    baseVersion: version,
    lines: [{ ...lines[0], qty: 4 }],
  });
  await relaunchAndSync(phone, `drumside://app/order-editor?orderId=${id}`);
  await pressButton("Save draft");
  await findHeading("Reload and reapply");
  await phone.expectStoredRecord("orders", id, { lines: [{ qty: 4 }] });
});

testScreen(
  "CustomerEditor",
  "restores beside a teammate's edit",
  async (phone) => {
    const { id } = await phone.roastery.addCustomer();
    await phone.openScreen({ customerId: id });
    await fillField("Name", "Quay Deli");
    await phone.roastery.runCommand(updateCustomer, { id, phone: "555 0100" });
    await relaunchAndSync(
      phone,
      `drumside://app/customer-editor?customerId=${id}`,
    );
    await pressButton("Save customer");
    await phone.expectStoredRecord("customers", id, {
      name: "Quay Deli",
      phone: "555 0100",
    });
  },
);

testScreen("OrderEditor", "comes back under a new customer", async (phone) => {
  await phone.openScreen();
  await fillField("Note", "Side door");
  await pressButton(/^Customer:/);
  await pressButton("New customer");
  await fillField("Name", "Corner Bakery");
  phone.relaunchApp();
  await pressButton("Save customer");
  await phone.expectStoredRecords("customers", [{ name: "Corner Bakery" }]);
  await expectFieldText("Note", "Side door");
});

test("the cupping table that 1.0.0 stored comes back", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot();
  await getDeviceValues(phone).writeValue("cuppingDraft", {
    date: "2026-11-02",
    cupper: "Tom",
    form: "sca",
    samples: [
      {
        ...createInitialScores("sca"),
        lotId: lot.id,
        notes: "Peach",
        score: null,
      },
    ],
  });
  await phone.openWorkspace();
  await expectFieldText("Notes", "Peach");
});

testScreen(
  "OrderEditor",
  "keeps its input after Keep editing",
  async (phone) => {
    await typeQuantity(phone);
    await pressButton("Back");
    await pressButton("Keep editing");
    await expectFieldText("Quantity", "9");
  },
);

test("sign-out warns about a form that a link left unopened", async () => {
  const phone = await typeAdjustment();
  await relaunchAndSync(phone, "drumside://app/more");
  await pressButton("Sign out");
  await expectText(/Your open form is not saved/);
});
