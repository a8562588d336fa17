import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsWide } from "../hooks/useIsWide.js";
import { TAB_ROUTES } from "./routes/tabs.js";
import { renderScreenLayout } from "./screenLayout.js";
import TabBar from "./TabBar.js";

const Tabs = createBottomTabNavigator();

function BottomTabBar({ state, navigation }) {
  // SideRailLayout shows the tabs in a wide window.
  if (useIsWide()) return null;
  return (
    <TabBar
      selectedName={state.routes[state.index].name}
      onSelect={navigation.navigate}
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
      {Object.entries(TAB_ROUTES).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
