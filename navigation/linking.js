import { createURL, getLinkingURL } from "expo-linking";
import { STACK_ROUTES } from "./routes/stack.js";
import { TAB_ROUTES } from "./routes/tabs.js";

// It keeps the browser's screen paths apart from the API's routes.
const PATH_PREFIX = "app/";

export const isScreenLink = (url) => Boolean(url?.includes(`/${PATH_PREFIX}`));

export const isTabLink = (url) =>
  Object.values(TAB_ROUTES).some(({ path }) =>
    url.split("?")[0].endsWith(`/${PATH_PREFIX}${path}`),
  );

function mapPaths(routes) {
  return Object.fromEntries(
    Object.entries(routes).map(([name, { path }]) => [
      name,
      PATH_PREFIX + path,
    ]),
  );
}

export const linking = {
  prefixes: [createURL("/")],
  // The latest link, so one that arrived at Sign-in opens after it.
  getInitialURL: getLinkingURL,
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: mapPaths(TAB_ROUTES) },
      ...mapPaths(STACK_ROUTES),
    },
  },
};
