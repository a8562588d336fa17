import { render, screen } from "@testing-library/react-native";
import { Platform, StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import { emitCameraEvent, setCameraPermission } from "../support/camera.js";
import { testScreen } from "../support/screenTests.js";

test("text that shrinks to fit has no line height on iOS", () => {
  render(<AppText adjustsFontSizeToFit>Inventory</AppText>);
  const { style } = screen.getByText("Inventory").props;
  expect(StyleSheet.flatten(style).lineHeight).toBe(
    Platform.select({ ios: undefined, android: 21 }),
  );
});

if (Platform.OS === "android") {
  testScreen("Scan", "asks for one label at a time", async (phone) => {
    setCameraPermission("granted");
    await phone.openScreen();
    await emitCameraEvent("cameraReady");
    expect(screen.getByText("Keep one label in view")).toBeVisible();
  });
}
