import { getLinkingURL } from "expo-linking";
import { useLayoutEffect, useState } from "react";
import { useServices } from "../hooks/useServices.js";
import { useEngine, useWorkspace } from "../hooks/useWorkspace.js";
import { createDeviceValues } from "../store/deviceValues.js";
import { createFormDrafts } from "../store/formDrafts.js";
import { isScreenLink, isTabLink } from "./linking.js";

/** A new link comes first. Android repeats the old one when it restarts the app. */
function findResumedDraft(drafts) {
  const draft = drafts.findLatestReopenable();
  if (!draft) return undefined;
  const link = getLinkingURL();
  return isScreenLink(link) && link !== draft.link ? undefined : draft;
}

function isLaunchedOnStackScreen() {
  const link = getLinkingURL();
  return isScreenLink(link) && !isTabLink(link);
}

/**
 * The value of FormDraftsContext, or null while it loads. Its `resumedDraft` is
 * that of the form to reopen, if any.
 */
export function useStoredDrafts(navigationRef) {
  const { storage, crashReporter } = useServices();
  const identity = useWorkspace((state) => state.identity);
  const engine = useEngine();
  const [storedDrafts, setStoredDrafts] = useState(null);

  // A layout effect is cleaned up before the effects of the forms inside.
  useLayoutEffect(() => {
    const drafts = createFormDrafts(createDeviceValues(storage, identity));
    const getLocation = () => ({
      navigationState: navigationRef.getRootState(),
      link: getLinkingURL(),
    });
    drafts
      .loadDrafts(engine.listOpenChanges())
      .catch(crashReporter.reportError)
      .then(async () => {
        const resumedDraft = findResumedDraft(drafts);
        // A form reads its starting values once, so it needs every record.
        if (resumedDraft || isLaunchedOnStackScreen()) {
          await engine.loadHistory();
        }
        setStoredDrafts({ drafts, getLocation, resumedDraft });
      });
    return drafts.close;
  }, [storage, crashReporter, identity, engine, navigationRef]);

  return storedDrafts;
}
