import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState } from "react";
import FormatProvider from "../components/FormatProvider.js";
import SheetProvider from "../components/sheet/SheetProvider.js";
import { useScreenTracker } from "../hooks/useScreenTracker.js";
import { useSyncTriggers } from "../hooks/useSyncTriggers.js";
import { useWorkspace } from "../hooks/useWorkspace.js";
import FirstSyncScreen from "../screens/launch/FirstSyncScreen.js";
import FailureNotifier from "../screens/sync/FailureNotifier.js";
import { colors } from "../theme/index.js";
import { linking } from "./linking.js";
import { STACK_ROUTES } from "./routes/stack.js";
import { renderScreenLayout } from "./screenLayout.js";
import SideRailLayout from "./SideRailLayout.js";
import TabNavigator from "./TabNavigator.js";

const Stack = createNativeStackNavigator();

// iOS 26's full-screen swipe back would compete with an order row's swipe.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

// web/ScreenView.js sets it from the heading, which no route option holds.
const DOCUMENT_TITLE = { enabled: false };

const renderLayout = (props) => <SideRailLayout {...props} />;

export default function WorkspaceNavigator() {
  const hasRecords = useWorkspace(({ status }) => status.hasRecords);
  const [queryClient] = useState(() => new QueryClient());
  const navigationRef = useNavigationContainerRef();
  const trackScreen = useScreenTracker();
  useSyncTriggers();

  const trackCurrentScreen = () =>
    trackScreen(navigationRef.getCurrentRoute().name);

  if (!hasRecords) {
    return (
      <QueryClientProvider client={queryClient}>
        <SheetProvider>
          <FirstSyncScreen />
        </SheetProvider>
      </QueryClientProvider>
    );
  }
  return (
    <QueryClientProvider client={queryClient}>
      <FormatProvider>
        <NavigationContainer
          ref={navigationRef}
          theme={NAVIGATION_THEME}
          linking={linking}
          documentTitle={DOCUMENT_TITLE}
          onReady={trackCurrentScreen}
          onStateChange={trackCurrentScreen}
        >
          <SheetProvider>
            <Stack.Navigator
              layout={renderLayout}
              screenOptions={SCREEN_OPTIONS}
              screenLayout={renderScreenLayout}
            >
              <Stack.Screen name="Tabs" component={TabNavigator} />
              {Object.entries(STACK_ROUTES).map(([name, { component }]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
            <FailureNotifier />
          </SheetProvider>
        </NavigationContainer>
      </FormatProvider>
    </QueryClientProvider>
  );
}
