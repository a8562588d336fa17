import NetInfo from "@react-native-community/netinfo";
import { render } from "@testing-library/react-native";
import Constants from "expo-constants";
import { AppRegistry } from "react-native";
import devConfig from "../../../dev/phone/app.config.js";
import { findHeading } from "../support/actions.js";

test("the dev entry starts without Firebase, on its bundler's host", async () => {
  jest.spyOn(AppRegistry, "registerComponent").mockImplementation(() => {});
  // Node 20 has no WebSocket, and Sign-in opens none.
  globalThis.WebSocket = jest.fn();
  Constants.expoConfig = { ...devConfig, hostUri: "127.0.0.2:8081" };
  require("../../../dev/phone/index.js");

  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);

  expect(await findHeading("Demo people")).toBeVisible();
  expect(NetInfo.configure.mock.lastCall).toMatchObject([
    { reachabilityUrl: "http://127.0.0.2:3000/health" },
  ]);
});
