import { screen, within } from "@testing-library/react-native";
import { fireAndSettle, swipeRow } from "../support/actions.js";
import { createTestPhone } from "../support/phone.js";

test("the first of two swipes can still be undone", async () => {
  const phone = createTestPhone();
  const second = await phone.roastery.addConfirmedOrder();
  const first = await phone.roastery.addConfirmedOrder();
  await phone.openWorkspace();
  await swipeRow(120, 0);
  await swipeRow(120, 1);
  await screen.findByText(`${second.number} is being picked`);

  const [firstToast] = screen.UNSAFE_getAllByProps({ role: "alert" });
  await fireAndSettle(within(firstToast).getByText("Undo"), "press");

  await phone.expectStoredRecord("orders", second.id, {
    fulfillment: "picking",
  });
  await phone.expectStoredRecord("orders", first.id, {
    fulfillment: "unfulfilled",
  });
});
