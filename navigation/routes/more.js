import MoreScreen from "../../screens/more/MoreScreen.js";
import SyncStatusScreen from "../../screens/sync/SyncStatusScreen.js";

export const MORE_ROUTES = {
  More: { component: MoreScreen, path: "more" },
  SyncStatus: { component: SyncStatusScreen, path: "sync" },
};
