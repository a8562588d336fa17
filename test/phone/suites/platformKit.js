import NetInfo from "@react-native-community/netinfo";
import { screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { getLabelFontSize } from "../../../navigation/getLabelFontSize.js";
import { createNetworkMonitor } from "../../../services/network.js";
import { findButton, fireAndSettle } from "../support/actions.js";
import { testScreen } from "../support/screenTests.js";

/** How often a Wi-Fi network with these reachabilities in turn prompts a sync. */
function countNetworkChanges(reachabilities) {
  const onChange = jest.fn();
  createNetworkMonitor("http://127.0.0.1")(onChange);
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  for (const isInternetReachable of reachabilities) {
    listener({ type: "wifi", isConnected: true, isInternetReachable });
  }
  return onChange.mock.calls.length;
}

test("passing a Wi-Fi login page prompts a sync", () => {
  expect(countNetworkChanges([false, true])).toBe(1);
});

test("the first reachability result prompts no sync", () => {
  expect(countNetworkChanges([null, true])).toBe(0);
});

testScreen("Orders", "refreshes by a pull, with no button", async (phone) => {
  await phone.openScreen();
  const requestCount = phone.backend.requests.length;
  await fireAndSettle(screen.UNSAFE_getByType(RefreshControl), "refresh");
  expect(phone.backend.requests.slice(requestCount)).toMatchObject([
    { path: "/sync" },
  ]);
  expect(screen.queryByRole("button", { name: "Refresh" })).toBeNull();
});

testScreen("Inventory", "takes its search from a link", async (phone) => {
  await phone.roastery.addLot({ code: "ETH-1", origin: "Ethiopia" });
  await phone.roastery.addLot({ code: "KEN-1", origin: "Kenya" });
  await phone.openScreen({ search: "kenya" });
  await findButton(/KEN-1/);
  expect(screen.queryByText("ETH-1")).toBeNull();
});

test("tab labels grow with the text size only as far as they fit", () => {
  const fontSizes = [320, 390, 1280].map((width) =>
    getLabelFontSize({ width, fontScale: 2 }),
  );
  expect(fontSizes).toEqual([10, 12, 14.3]);
});
