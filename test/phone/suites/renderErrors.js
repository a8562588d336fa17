import { act, screen } from "@testing-library/react-native";
import FormatProvider from "../../../components/FormatProvider.js";
import AdjustSheet from "../../../screens/inventory/AdjustSheet.js";
import InventoryScreen from "../../../screens/inventory/InventoryScreen.js";
import MoreScreen from "../../../screens/more/MoreScreen.js";
import {
  expectFieldText,
  findButton,
  findHeading,
  openTab,
  pressButton,
} from "../support/actions.js";
import {
  enterAdjustment,
  queueAdjustment,
} from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";
import {
  RENDER_ERROR,
  withRenderError,
} from "../support/throwingComponents.js";

test("a screen that throws is reported, and Go back keeps the queue", async () => {
  const phone = createTestPhone();
  await queueAdjustment(phone);
  await withRenderError(MoreScreen, () => pressButton("More"));
  expect(phone.services.crashReporter.reportError).toHaveBeenCalledWith(
    RENDER_ERROR,
  );
  await pressButton("Go back");
  expect(await findButton("Sync status: 1 waiting")).toBeVisible();
});

test("a tab that throws leaves the other tabs usable", async () => {
  await createTestPhone().openWorkspace();
  await withRenderError(InventoryScreen, () => openTab(/Inventory/));
  expect(screen.getByText("This screen could not be shown")).toBeVisible();
  await openTab(/Orders/);
  expect(await findHeading("No orders yet")).toBeVisible();
});

test("a sheet that throws closes onto the screen under it", async () => {
  const phone = createTestPhone();
  const lot = await phone.roastery.addLot();
  await phone.openWorkspace();
  await openTab(/Inventory/);
  await pressButton(new RegExp(lot.code));
  await withRenderError(AdjustSheet, () => pressButton("Adjust"));
  expect(screen.getByText("This could not be shown")).toBeVisible();
  await pressButton("Close");
  expect(await findHeading(lot.code)).toBeVisible();
});

test("an error outside every screen offers Try again and keeps the queue", async () => {
  const phone = createTestPhone();
  await queueAdjustment(phone);
  await withRenderError(FormatProvider, () => {
    phone.relaunchApp();
    return findHeading("Something went wrong");
  });
  await pressButton("Try again");
  expect(await findButton("Sync status: 1 waiting")).toBeVisible();
});

describe("after an error in a form", () => {
  beforeEach(async () => {
    const { roastery, openWorkspace } = createTestPhone();
    const lot = await roastery.addLot();
    await openWorkspace();
    await enterAdjustment(lot, "5");
    await withRenderError(AdjustSheet, async () => {
      await act(() => roastery.addLot());
      await screen.findByText("This could not be shown");
    });
  });

  test("Try again restores its input", async () => {
    await pressButton("Try again");
    await expectFieldText("Amount", "5");
  });

  test("reopening it restores its input", async () => {
    await pressButton("Close");
    await pressButton("Adjust");
    await expectFieldText("Amount", "5");
  });

  test("its input can be discarded", async () => {
    await pressButton("Discard what I typed");
    await expectFieldText("Amount", "");
  });
});
