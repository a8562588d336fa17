import { screen, waitFor, within } from "@testing-library/react-native";
import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Linking, Modal } from "react-native";
import { pressButton } from "../support/actions.js";
import { createTestPhone } from "../support/phone.js";

async function openWithPermission(status) {
  getForegroundPermissionsAsync.mockResolvedValue({ status });
  getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: -33.86882, longitude: 151.20929, altitude: 58 },
  });
  const phone = createTestPhone();
  await phone.openWorkspace();
  return phone;
}

async function openUsageStatistics() {
  await pressButton("More");
  await pressButton(/Usage statistics/);
}

test.each([
  ["granted", { latitude: -33.9, longitude: 151.2 }],
  ["denied", undefined],
  ["undetermined", undefined],
])(
  "with permission %s, an event's position is %j",
  async (status, position) => {
    const { backend } = await openWithPermission(status);
    await waitFor(() =>
      expect(
        backend.requests.find(({ path }) => path === "/analytics").body,
      ).toEqual({ event: "screen:Orders", position }),
    );
  },
);

test("location is requested only after the app has said why", async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status: "granted" });
  await openWithPermission("undetermined");
  await openUsageStatistics();
  expect(await screen.findByText(/about 10 km/)).toBeVisible();
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  await pressButton("Include my area");
  expect(await screen.findByText(/Your area is included/)).toBeVisible();
});

test("a refused permission links to the system settings", async () => {
  await openWithPermission("denied");
  await openUsageStatistics();
  await pressButton("Open settings");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("a failed action in a sheet shows its toast above the sheet", async () => {
  requestForegroundPermissionsAsync.mockRejectedValue(new Error("No activity"));
  await openWithPermission("undetermined");
  await openUsageStatistics();
  await pressButton("Include my area");
  const modal = within(screen.UNSAFE_getByType(Modal));
  expect(await modal.findByText(/Something went wrong/)).toBeVisible();
});
