import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { View } from "react-native";
import Row from "../components/Row.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { presets } from "../theme/index.js";
import { TAB_ROUTES } from "./routes/tabs.js";
import TabBar from "./TabBar.js";

const [INITIAL_TAB_NAME] = Object.keys(TAB_ROUTES);

/** The stack's `layout`: in a wide window, the tabs stay beside every screen. */
export default function SideRailLayout({ state, navigation, children }) {
  const isWide = useIsWide();
  const [tabsRoute] = state.routes;
  return (
    <Row gap={0} align="stretch" style={presets.fill}>
      {isWide && (
        <TabBar
          selectedName={
            getFocusedRouteNameFromRoute(tabsRoute) ?? INITIAL_TAB_NAME
          }
          onSelect={(name) => navigation.popTo("Tabs", { screen: name })}
        />
      )}
      <View style={presets.fill}>{children}</View>
    </Row>
  );
}
