import { getPathFromState } from "@react-navigation/native";
import { getLinkingURL } from "expo-linking";
import { linking } from "../../../navigation/linking.js";
import { TAB_ROUTES } from "../../../navigation/routes/tabs.js";
import { createTestPhone } from "./phone.js";

export const testedRouteNames = new Set();

function buildLink(name, params) {
  const state = { routes: [{ name, params }] };
  const rootState =
    name in TAB_ROUTES ? { routes: [{ name: "Tabs", state }] } : state;
  return `drumside:/${getPathFromState(rootState, linking.config)}`;
}

/**
 * Declares a test that also fails if it never shows `routeName`. `runTest`
 * receives a test phone with `openScreen(params)`, which launches on that route.
 */
export function testScreen(routeName, title, runTest) {
  testedRouteNames.add(routeName);
  test(`${routeName} ${title}`, async () => {
    const phone = createTestPhone();
    const events = [];
    phone.apiMocks.sendAnalyticsEvent = async (event) => events.push(event);
    async function openScreen(params) {
      getLinkingURL.mockReturnValue(buildLink(routeName, params));
      await phone.openWorkspace().finally(() => getLinkingURL.mockReset());
    }
    await runTest({ ...phone, openScreen });
    expect(events).toContain(`screen:${routeName}`);
    expect(phone.services.crashReporter.reportError).not.toHaveBeenCalled();
  });
}
