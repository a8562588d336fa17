import { useFonts } from "expo-font";
import { useState } from "react";
import { iconFontFiles } from "../components/Icon.js";
import { useSession } from "../hooks/useSession.js";
import { WorkspaceContext } from "../hooks/useWorkspace.js";
import SignInScreen from "../screens/auth/SignInScreen.js";
import LaunchScreen from "../screens/launch/LaunchScreen.js";
import RestoreSessionScreen from "../screens/launch/RestoreSessionScreen.js";
import { fontFiles } from "../theme/index.js";
import WorkspaceNavigator from "./WorkspaceNavigator.js";

export default function RootNavigator() {
  const [hasFonts, fontError] = useFonts({ ...fontFiles, ...iconFontFiles });
  const { isRestored, workspace } = useSession((state) => state);
  const [isRestoreSkipped, setIsRestoreSkipped] = useState(false);

  if (!workspace && !isRestored && !isRestoreSkipped) {
    return <RestoreSessionScreen onSkip={() => setIsRestoreSkipped(true)} />;
  }
  if (!hasFonts && !fontError) return <LaunchScreen />;
  if (!workspace) return <SignInScreen />;
  return (
    <WorkspaceContext value={workspace}>
      <WorkspaceNavigator />
    </WorkspaceContext>
  );
}
