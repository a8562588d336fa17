import { act, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { findHeading, pressButton } from "../support/actions.js";
import {
  emitCameraEvent,
  scanCode,
  setCameraPermission,
} from "../support/camera.js";
import { getPastTime } from "../support/orderActions.js";
import { testScreen } from "../support/screenTests.js";

const BUSY_HINT = /^Waiting for the camera/;

testScreen("Scan", "names a code that has no record", async (phone) => {
  setCameraPermission("granted");
  await phone.openScreen();
  await scanCode("X-9");
  expect(await screen.findByText("No record for code X-9")).toBeVisible();
});

testScreen("Scan", "finds an order older than the cache", async (phone) => {
  setCameraPermission("granted");
  const order = await phone.roastery.addConfirmedOrder({
    fulfillment: "delivered",
    at: getPastTime(200),
  });
  await phone.openScreen();
  await scanCode(`rc:order:${order.code}`);
  expect(await findHeading(order.number)).toBeVisible();
});

testScreen(
  "Scan",
  "says offline that it searched the device",
  async (phone) => {
    setCameraPermission("granted");
    await phone.openScreen();
    await phone.setOnline(false);
    await scanCode("SO-0007");
    expect(await screen.findByText(/^Only this device was/)).toBeVisible();
  },
);

testScreen("Scan", "explains a busy camera until it starts", async (phone) => {
  setCameraPermission("granted");
  await phone.openScreen();
  expect(await screen.findByText(BUSY_HINT)).toBeVisible();
  await emitCameraEvent("cameraReady");
  expect(screen.queryByText(BUSY_HINT)).toBeNull();
});

testScreen("Scan", "opens the keyboard on an empty Open", async (phone) => {
  setCameraPermission("denied");
  await phone.openScreen();
  const { instance } = screen.UNSAFE_getByType(TextInput);
  const calls = [];
  instance.blur = () => calls.push("blur");
  instance.focus = () => calls.push(`focus ${instance.props.inputMode}`);
  await pressButton("Open");
  act(() => jest.advanceTimersByTime(1));
  expect(calls).toEqual(["blur", "focus text"]);
});
