import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button on a screen that is outside the navigator. */
export function useAndroidBack(onBack) {
  const handleBackPress = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android") return undefined;
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        handleBackPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
}
