import { updateOrder } from "@drumside/domain/orders/draftCommands.js";
import { advanceOrder } from "@drumside/domain/orders/fulfillmentCommands.js";
import {
  cancelOrder,
  confirmOrder,
} from "@drumside/domain/orders/statusCommands.js";
import { act, screen, within } from "@testing-library/react-native";
import {
  fillField,
  findButton,
  pressButton,
  pressRadio,
} from "../support/actions.js";
import { createTestPhone } from "../support/phone.js";
import { testScreen } from "../support/screenTests.js";

/** An offline phone on the detail of a draft with 2 × Guji Natural. */
async function openDraftOffline(phone = createTestPhone()) {
  const { roastery } = phone;
  const { id, lines } = await roastery.addDraft();
  const filters = await roastery.addProduct({ name: "Filters" });
  await roastery.addProduct({ name: "Decaf" });
  await phone.openWorkspace();
  await pressButton(/SO-1001/);
  await phone.setOnline(false);

  const runAsTeammate = (command, fields) =>
    act(() =>
      roastery.runCommand(command, {
        id,
        baseVersion: roastery.records.get("orders", id).version,
        ...fields,
      }),
    );
  return {
    phone,
    id,
    runAsTeammate,
    setQuantityAsTeammate: (qty) =>
      runAsTeammate(updateOrder, { lines: [{ ...lines[0], qty }] }),
    addLineAsTeammate: () =>
      runAsTeammate(updateOrder, {
        lines: [...lines, { productId: filters.id, qty: 7, unitPrice: "1" }],
        note: "Theirs",
      }),
    expectQuantities: (quantities, fields) =>
      phone.expectStoredRecord("orders", id, {
        lines: quantities.map((qty) => ({ qty })),
        ...fields,
      }),
  };
}

/** Long enough for any held-back change to be sent. */
const waitForRetries = () => act(() => jest.advanceTimersByTimeAsync(35_000));

async function saveQuantity(text) {
  await pressButton("Edit");
  await fillField("Quantity", text);
  await pressButton("Save draft");
}

async function saveDecafLine() {
  await pressButton("Edit");
  await pressButton("Add a line");
  await pressButton(/Decaf/);
  await pressButton("Save draft");
}

async function openConflict(phone) {
  await phone.setOnline(true);
  await pressButton("Reload and reapply");
}

/** The user saves 5 bags and then a line of Decaf. A teammate adds 7 filters. */
async function openMerge(testPhone) {
  const draft = await openDraftOffline(testPhone);
  await saveQuantity("5");
  await saveDecafLine();
  await draft.addLineAsTeammate();
  await openConflict(draft.phone);
  return draft;
}

testScreen("OrderConflict", "shows the merged order", async (phone) => {
  await openMerge(phone);
  const merged = within(await screen.findByLabelText("Both together"));
  expect(
    merged.getAllByText(/×/).map(({ props }) => props.children.split(" ")[0]),
  ).toEqual(["5", "7", "1"]);
});

test("reapplying keeps every save of both people", async () => {
  const { expectQuantities } = await openMerge();
  await pressButton("Reapply my version");
  await waitForRetries();
  await expectQuantities([5, 7, 1], { note: "Theirs" });
});

test("no earlier save overwrites a merge by hand", async () => {
  const { expectQuantities } = await openMerge();
  await pressButton("Edit mine");
  await pressButton(/Remove Decaf/);
  await pressButton("Save draft");
  await waitForRetries();
  await expectQuantities([5, 7]);
});

test("a confirmation right after reapplying confirms the merged lines", async () => {
  const { expectQuantities } = await openMerge();
  await pressButton("Reapply my version");
  await pressButton("Confirm");
  await expectQuantities([5, 7, 1], { status: "confirmed" });
});

test("the merge dismisses the toast about it", async () => {
  await openMerge();
  await findButton("Reapply my version");
  expect(screen.queryByText(/^Not saved/)).toBeNull();
});

async function openClash() {
  const draft = await openDraftOffline();
  await saveQuantity("5");
  await draft.setQuantityAsTeammate(9);
  await openConflict(draft.phone);
  return draft;
}

test("a clash cannot be reapplied until it is answered", async () => {
  await openClash();
  expect(await findButton("Reapply my version")).toBeDisabled();
});

test.each([
  ["Keep mine", 5],
  ["Keep theirs", 9],
])("the answer “%s” settles a clash", async (answer, qty) => {
  const { expectQuantities } = await openClash();
  await pressRadio(answer);
  await pressButton("Reapply my version");
  await waitForRetries();
  await expectQuantities([qty]);
});

test("a note can be reapplied to an order that was confirmed meanwhile", async () => {
  const { phone, runAsTeammate, expectQuantities } = await openDraftOffline();
  await pressButton("Edit");
  await fillField("Note", "Back door");
  await pressButton("Save draft");
  await runAsTeammate(updateOrder, { dueDate: "2027-03-01" });
  await runAsTeammate(confirmOrder);
  await openConflict(phone);
  await pressButton("Reapply my version");
  await expectQuantities([2], { note: "Back door", dueDate: "2027-03-01" });
});

test("a teammate's edit during Edit mine opens the merge again, with the typing", async () => {
  const { runAsTeammate, expectQuantities } = await openClash();
  await pressButton("Edit mine");
  await fillField("Quantity", "6");
  await runAsTeammate(updateOrder, { note: "Ring first" });
  await pressButton("Save draft");
  await pressButton("Reapply my version");
  await expectQuantities([6], { note: "Ring first" });
});

test("saves that a confirmation overtook make one replacement with all of them", async () => {
  const { phone, id, runAsTeammate } = await openDraftOffline();
  await saveQuantity("5");
  await saveDecafLine();
  await runAsTeammate(confirmOrder);
  await openConflict(phone);
  await pressButton("Replace with my version");
  await waitForRetries();
  await phone.expectStoredRecords("orders", [
    { id, status: "cancelled" },
    {
      replacesOrderId: id,
      status: "confirmed",
      lines: [{ qty: 5 }, { qty: 1 }],
    },
  ]);
});

test("a confirmation of lines that have changed asks before it is sent again", async () => {
  const { phone, setQuantityAsTeammate, expectQuantities } =
    await openDraftOffline();
  await pressButton("Confirm");
  await setQuantityAsTeammate(9);
  await openConflict(phone);
  await pressButton("Confirm this version");
  await expectQuantities([9], { status: "confirmed" });
});

test("a cancellation of a draft that was packed meanwhile is a question", async () => {
  const { phone, id, runAsTeammate } = await openDraftOffline();
  await pressButton("Cancel order");
  await pressButton("Yes, cancel it");
  await runAsTeammate(confirmOrder);
  await runAsTeammate(advanceOrder);
  await runAsTeammate(advanceOrder);
  await phone.setOnline(true);
  await pressButton("Cancel it anyway");
  await phone.expectStoredRecord("orders", id, { status: "cancelled" });
});

test("a step on an order that was cancelled meanwhile offers no Retry", async () => {
  const { phone, runAsTeammate } = await openDraftOffline();
  await pressButton("Confirm");
  await runAsTeammate(cancelOrder);
  await phone.setOnline(true);
  await screen.findByText("A cancelled order cannot be changed");
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

/** Offline, the user adds DOCK with an order. So does a teammate, without one. */
async function openDuplicateCustomer() {
  const phone = createTestPhone();
  await phone.roastery.addProduct();
  await phone.openWorkspace();
  await phone.setOnline(false);
  await pressButton("Create");
  await pressButton(/^Customer:/);
  await pressButton("New customer");
  await fillField("Name", "Dock Cafe");
  await fillField("Code", "DOCK");
  await pressButton(/^(Add|Save)/);
  await pressButton("Add a line");
  await pressButton(/Guji Natural/);
  await pressButton("Save draft");
  const existing = await phone.roastery.addCustomer({ code: "DOCK" });
  await phone.setOnline(true);
  await pressButton(/^Sync status: 1 failed/);
  return { phone, existing };
}

test("a held-back order shows its customer and its lines", async () => {
  await openDuplicateCustomer();
  expect(await screen.findByText("New order for Dock Cafe")).toBeVisible();
  expect(screen.getByText(/^1 × Guji Natural/)).toBeVisible();
});

test("using the existing customer sends the held-back order to them", async () => {
  const { phone, existing } = await openDuplicateCustomer();
  await pressButton("Use the existing one");
  await pressButton("Use this customer");
  await phone.expectStoredRecords("orders", [{ customerId: existing.id }]);
});
