import { screen } from "@testing-library/react-native";
import { fillField, findHeading, pressButton } from "../support/actions.js";
import { scanCode, setCameraPermission } from "../support/camera.js";
import { testScreen } from "../support/screenTests.js";

testScreen("Scan", "opens the lot of a scanned label", async (phone) => {
  setCameraPermission("granted");
  await phone.roastery.addLot({ code: "ETH-0142" });
  await phone.openScreen();
  await scanCode("rc:lot:ETH-0142");
  expect(await findHeading("ETH-0142")).toBeVisible();
});

testScreen("Scan", "names a code that has no record", async (phone) => {
  setCameraPermission("granted");
  await phone.openScreen();
  await scanCode("X-9");
  expect(await screen.findByText("No record for code X-9")).toBeVisible();
});

testScreen(
  "Scan",
  "takes a typed code if the camera is denied",
  async (phone) => {
    setCameraPermission("denied");
    const { code, name } = await phone.roastery.addCustomer();
    await phone.openScreen();
    await findHeading("Camera access is off");
    await fillField("Code", code);
    await pressButton("Open");
    expect(await findHeading(name)).toBeVisible();
  },
);
