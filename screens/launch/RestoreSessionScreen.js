import { useEffect, useState } from "react";
import Button from "../../components/Button.js";
import { useServices } from "../../hooks/useServices.js";
import { useSession } from "../../hooks/useSession.js";
import AppErrorScreen from "./AppErrorScreen.js";
import LaunchScreen from "./LaunchScreen.js";

/** Opens the saved session. `onSkip` leads to Sign-in, which keeps the queue. */
export default function RestoreSessionScreen({ onSkip }) {
  const { crashReporter } = useServices();
  const restoreSession = useSession((state) => state.restoreSession);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    restoreSession().catch((error) => {
      crashReporter.reportError(error);
      setHasFailed(true);
    });
  }, [hasFailed, restoreSession, crashReporter]);

  if (!hasFailed) return <LaunchScreen />;
  return (
    <AppErrorScreen onRetry={() => setHasFailed(false)}>
      <Button label="Sign in again" variant="secondary" onPress={onSkip} />
    </AppErrorScreen>
  );
}
