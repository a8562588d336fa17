import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import { selectFailedChanges } from "../../store/selectors.js";
import { dismissToast, showToast, toastStore } from "../../store/toastStore.js";

const REVIEW_ROUTE_NAMES = ["SyncStatus", "OrderConflict"];

const getRouteName = (navigation) => navigation.getCurrentRoute()?.name;

function dismissReviewedToast(navigation) {
  if (
    toastStore.getState().toast?.action?.kind === "review" &&
    REVIEW_ROUTE_NAMES.includes(getRouteName(navigation))
  ) {
    dismissToast();
  }
}

/** Shows a toast when the server refuses a change, until the user reviews it. */
export default function FailureNotifier() {
  const navigation = useNavigation();
  const failedChanges = useWorkspace(useShallow(selectFailedChanges));
  const knownChanges = useRef(failedChanges);

  useEffect(() => {
    const refused = failedChanges.find(
      (change) => change.isAttempted && !knownChanges.current.includes(change),
    );
    knownChanges.current = failedChanges;
    if (!refused || getRouteName(navigation) === "SyncStatus") return;
    showToast(`Not saved. ${refused.error}`, {
      kind: "review",
      label: "Review",
      onPress: () => navigation.navigate("SyncStatus"),
    });
  }, [failedChanges, navigation]);

  useEffect(
    () =>
      navigation.addListener("state", () => dismissReviewedToast(navigation)),
    [navigation],
  );

  return null;
}
