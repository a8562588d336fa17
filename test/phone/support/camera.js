import { screen, waitFor } from "@testing-library/react-native";
import { CameraView, useCameraPermissions } from "expo-camera";
import { fireAndSettle } from "./actions.js";

export function setCameraPermission(status) {
  const permission = { status, granted: status === "granted" };
  useCameraPermissions.mockReturnValue([permission, jest.fn(), jest.fn()]);
}

/** Emits an event from the native view inside CameraView. */
export async function emitCameraEvent(eventName, nativeEvent) {
  const camera = await waitFor(() => screen.UNSAFE_getByType(CameraView));
  await fireAndSettle(camera.children[0], eventName, { nativeEvent });
}

export const scanCode = (data) =>
  emitCameraEvent("barcodeScanned", { type: "qr", data });
