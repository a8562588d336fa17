import { fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import {
  fillField,
  findHeading,
  fireAndSettle,
  pressAndroidBack,
  pressButton,
} from "../support/actions.js";
import { enterAdjustment } from "../support/inventoryActions.js";
import { createTestPhone } from "../support/phone.js";

async function editOrder() {
  const phone = createTestPhone();
  await phone.roastery.addDraft();
  await phone.openWorkspace();
  await pressButton(/SO-1001/);
  await pressButton("Edit");
  await fillField("Quantity", "9");
}

if (Platform.OS === "android") {
  test("Back on the code step returns to the typed address", async () => {
    const { launchApp, roastery } = createTestPhone();
    launchApp();
    await fillField("E-mail address", roastery.admin.email);
    await pressButton("Send code");
    await findHeading("Check your e-mail");
    await pressAndroidBack();
    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(
      roastery.admin.email,
    );
  });

  test("Back asks before it discards an edited order", async () => {
    await editOrder();
    await pressAndroidBack();
    expect(await findHeading("Discard your changes?")).toBeVisible();
  });

  test("Back asks before it discards a sheet's input", async () => {
    const phone = createTestPhone();
    const lot = await phone.roastery.addLot();
    await phone.openWorkspace();
    await enterAdjustment(lot, "5");
    // An open Modal receives the button in place of BackHandler.
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
    expect(await findHeading("Discard your changes?")).toBeVisible();
  });
}

if (Platform.OS === "ios") {
  test("a swipe back asks before it discards an edited order", async () => {
    await editOrder();
    const guardedScreen = screen.UNSAFE_getByProps({
      preventNativeDismiss: true,
    });
    await fireAndSettle(guardedScreen, "nativeDismissCancelled", {
      nativeEvent: { dismissCount: 1 },
    });
    expect(await findHeading("Discard your changes?")).toBeVisible();
  });
}
