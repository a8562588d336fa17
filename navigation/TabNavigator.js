import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWide } from "../hooks/useIsWide.js";
import { colors, shadows } from "../theme/index.js";
import { TAB_ROUTES } from "./routes/tabs.js";
import { renderScreenLayout } from "./screenLayout.js";
import TabBar from "./TabBar.js";

const Tabs = createBottomTabNavigator();

function BottomTabBar({ state, navigation }) {
  const insets = useSafeAreaInsets();
  // SideRailLayout shows the tabs in a wide window, which still has a home bar.
  if (useIsWide()) return <View style={{ height: insets.bottom }} />;
  return (
    <TabBar
      selectedName={state.routes[state.index].name}
      // `merge` keeps the tab's params, which hold its search and filter.
      onSelect={(name) => navigation.navigate(name, undefined, { merge: true })}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    />
  );
}

const renderTabBar = (props) => <BottomTabBar {...props} />;

export default function TabNavigator() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(TAB_ROUTES).map(([name, { getComponent }]) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
});
