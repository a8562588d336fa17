import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { renderScreenBoundary } from "../components/errors/ScreenBoundary.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { TAB_ROUTES } from "./routes/tabs.js";
import TabBar from "./TabBar.js";

const Tabs = createBottomTabNavigator();

const renderTabBar = (props) => <TabBar {...props} />;

export default function TabNavigator() {
  const tabBarPosition = useIsWide() ? "left" : "bottom";
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderScreenBoundary}
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      {Object.entries(TAB_ROUTES).map(([name, { component }]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
