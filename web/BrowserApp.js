import { useFonts } from "expo-font";
import { useEffect, useState } from "react";
import App from "../App.js";
import Button from "../components/Button.js";
import { ServicesContext } from "../hooks/useServices.js";
import LaunchScreen from "../screens/launch/LaunchScreen.js";
import { fontFiles } from "../theme/index.js";
import FocusStyles from "./FocusStyles.js";
import HomeScreenLinks from "./HomeScreenLinks.js";
import { handleKeyDown } from "./keyboard.js";
import { enableOfflineUse } from "./offlineSupport.js";
import { acquireTabLock } from "./tabLock.js";

/** Runs App in one tab, and only where the browser allows locks and crypto. */
export default function BrowserApp({ services }) {
  const [hasLock, setHasLock] = useState(null);
  useFonts(fontFiles);

  useEffect(() => {
    if (window.isSecureContext) {
      acquireTabLock({ steal: false }).then(setHasLock);
      enableOfflineUse();
    }
  }, []);

  useEffect(() => {
    // Captured, because a Pressable stops the propagation of Enter.
    document.addEventListener("keydown", handleKeyDown, true);
    return () => document.removeEventListener("keydown", handleKeyDown, true);
  }, []);

  if (!window.isSecureContext) {
    return (
      <LaunchScreen
        title="Drumside needs HTTPS"
        message="Open it at an https:// address, or on localhost."
      />
    );
  }
  if (hasLock === null) return <LaunchScreen />;
  if (hasLock) {
    return (
      <>
        <HomeScreenLinks />
        <FocusStyles />
        <App services={services} />
      </>
    );
  }
  return (
    <ServicesContext value={services}>
      <LaunchScreen
        title="Already open in another tab"
        message="Drumside runs in one tab at a time, so that no change is lost."
      >
        <Button
          label="Use Drumside here"
          variant="secondary"
          onPress={() => acquireTabLock({ steal: true }).then(setHasLock)}
        />
      </LaunchScreen>
    </ServicesContext>
  );
}
