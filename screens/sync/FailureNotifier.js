import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { selectFailedChanges } from "../../store/selectors.js";
import { showToast } from "../../store/toastStore.js";

/** Shows a toast when the server refuses a change, unless Sync status is open. */
export default function FailureNotifier() {
  const navigation = useNavigation();
  const failedChanges = useWorkspace(useShallow(selectFailedChanges));
  const knownChanges = useRef(failedChanges);

  useEffect(() => {
    const refused = failedChanges.find(
      (change) => change.isAttempted && !knownChanges.current.includes(change),
    );
    knownChanges.current = failedChanges;
    if (!refused || navigation.getCurrentRoute()?.name === "SyncStatus") return;
    showToast(`Not saved. ${refused.error}`, {
      label: "Review",
      onPress: () => navigation.navigate("SyncStatus"),
    });
  }, [failedChanges, navigation]);

  return null;
}
