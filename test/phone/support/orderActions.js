import { screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { fireAndSettle, pressButton } from "./actions.js";

export async function chooseCustomer(name) {
  await pressButton(/^Customer:/);
  await pressButton(new RegExp(name));
}

export async function addLine(productName, quantity) {
  await pressButton("Add a line");
  await pressButton(new RegExp(productName));
  const inputs = await screen.findAllByLabelText("Quantity");
  await fireAndSettle(inputs.at(-1), "changeText", quantity);
}

export const getPastTime = (daysAgo) =>
  subDays(new Date(), daysAgo).toISOString();

export const expectFulfillments = (phone, fulfillments) =>
  phone.expectStoredRecords(
    "orders",
    fulfillments.map((fulfillment) => ({ fulfillment })),
  );
