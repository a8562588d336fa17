import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { FormDraftsContext } from "../components/form/DraftScope.js";
import FormatProvider from "../components/FormatProvider.js";
import SheetProvider from "../components/sheet/SheetProvider.js";
import { useScreenTracker } from "../hooks/useScreenTracker.js";
import { useSyncTriggers } from "../hooks/useSyncTriggers.js";
import { useWorkspace } from "../hooks/useWorkspace.js";
import FirstSyncScreen from "../screens/launch/FirstSyncScreen.js";
import LaunchScreen from "../screens/launch/LaunchScreen.js";
import FailureNotifier from "../screens/sync/FailureNotifier.js";
import { dismissAllToasts, dismissErrorToast } from "../store/toastStore.js";
import { colors } from "../theme/index.js";
import { linking } from "./linking.js";
import { STACK_ROUTES } from "./routes/stack.js";
import { renderScreenLayout } from "./screenLayout.js";
import SideRailLayout from "./SideRailLayout.js";
import { ResumedSheets, serializeSheet } from "./storedSheets.js";
import TabNavigator from "./TabNavigator.js";
import { useStoredDrafts } from "./useStoredDrafts.js";
import { useWorkAfterStart } from "./useWorkAfterStart.js";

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

function ScreenNavigator({ navigationRef, resumedDraft }) {
  useWorkAfterStart();
  const trackScreen = useScreenTracker();
  const shownRouteKey = useRef(null);

  function handleStateChange() {
    const { key, name } = navigationRef.getCurrentRoute();
    if (key !== shownRouteKey.current) dismissErrorToast();
    shownRouteKey.current = key;
    trackScreen(name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      linking={linking}
      initialState={resumedDraft?.navigationState}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleStateChange}
      onStateChange={handleStateChange}
    >
      <SheetProvider serializeSheet={serializeSheet}>
        <Stack.Navigator
          layout={renderLayout}
          screenOptions={SCREEN_OPTIONS}
          screenLayout={renderScreenLayout}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {Object.entries(STACK_ROUTES).map(([name, { getComponent }]) => (
            <Stack.Screen key={name} name={name} getComponent={getComponent} />
          ))}
        </Stack.Navigator>
        <FailureNotifier />
        {resumedDraft && <ResumedSheets sheets={resumedDraft.sheets} />}
      </SheetProvider>
    </NavigationContainer>
  );
}

export default function WorkspaceNavigator() {
  const hasRecords = useWorkspace(({ status }) => status.hasRecords);
  const [queryClient] = useState(() => new QueryClient());
  const navigationRef = useNavigationContainerRef();
  const storedDrafts = useStoredDrafts(navigationRef);
  useSyncTriggers();
  // A toast's action must not outlive the session that it would change.
  useEffect(() => dismissAllToasts, []);

  if (!storedDrafts) return <LaunchScreen />;
  return (
    <QueryClientProvider client={queryClient}>
      <FormDraftsContext value={storedDrafts}>
        {hasRecords ? (
          <FormatProvider>
            <ScreenNavigator
              navigationRef={navigationRef}
              resumedDraft={storedDrafts.resumedDraft}
            />
          </FormatProvider>
        ) : (
          <SheetProvider serializeSheet={serializeSheet}>
            <FirstSyncScreen />
          </SheetProvider>
        )}
      </FormDraftsContext>
    </QueryClientProvider>
  );
}
