import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import DoubleTapGuard from "./components/DoubleTapGuard.js";
import ReportingBoundary from "./components/errors/ReportingBoundary.js";
import { ServicesContext } from "./hooks/useServices.js";
import { SessionContext } from "./hooks/useSession.js";
import RootNavigator from "./navigation/RootNavigator.js";
import AppErrorScreen from "./screens/launch/AppErrorScreen.js";
import EndedSessionCleanup from "./screens/launch/EndedSessionCleanup.js";
import { createSessionStore } from "./store/sessionStore.js";

const renderAppError = (retry) => <AppErrorScreen onRetry={retry} />;

export default function App({ services }) {
  const [sessionStore] = useState(() => createSessionStore(services));
  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionStore}>
        <ReportingBoundary renderFallback={renderAppError}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <StatusBar style="dark" />
                <RootNavigator />
                <EndedSessionCleanup />
              </KeyboardProvider>
              <DoubleTapGuard />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ReportingBoundary>
      </SessionContext>
    </ServicesContext>
  );
}
