import { useNavigationState } from "@react-navigation/native";
import { use, useLayoutEffect, useMemo } from "react";
import ScreenBoundary from "../components/errors/ScreenBoundary.js";
import DraftScope from "../components/form/DraftScope.js";
import { WorkspaceContext } from "../hooks/useWorkspace.js";
import { createPausableStore } from "../store/pausableStore.js";

const NO_SHEETS = [];

// The back gesture uncovers the screen under the top of a stack.
const isRouteVisible = ({ type, routes, index }, routeKey) =>
  routes[index].key === routeKey ||
  (type === "stack" && routes[index - 1]?.key === routeKey);

/** A hidden screen skips record changes, and catches up before it is shown. */
function ScreenWorkspace({ routeKey, children }) {
  const workspace = use(WorkspaceContext);
  const store = useMemo(() => createPausableStore(workspace), [workspace]);
  const isVisible = useNavigationState((state) =>
    isRouteVisible(state, routeKey),
  );
  useLayoutEffect(
    () => (isVisible ? store.resume() : undefined),
    [isVisible, store],
  );
  return <WorkspaceContext value={store}>{children}</WorkspaceContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({ route, children }) {
  return (
    <ScreenWorkspace routeKey={route.key}>
      <DraftScope name={route.name} params={route.params} sheets={NO_SHEETS}>
        <ScreenBoundary>{children}</ScreenBoundary>
      </DraftScope>
    </ScreenWorkspace>
  );
}
