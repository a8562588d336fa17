import { createContext, use, useEffect, useMemo } from "react";
import { useErrorMessage } from "../../hooks/useErrorMessage.js";
import { DraftScopeContext } from "../../hooks/useFormDraft.js";
import { createDraftKey } from "../../store/formDrafts.js";
import { showErrorToast } from "../../store/toastStore.js";

/** `{drafts, getLocation}`: the user's form drafts, and where the user is now. */
export const FormDraftsContext = createContext(null);

/**
 * Gives the form inside a screen or a sheet its draft, until that is closed.
 * `sheets` are the serialized sheets to reopen over the screen, or undefined if
 * the form cannot be reopened.
 */
export default function DraftScope({ name, params, sheets, children }) {
  const { drafts, getLocation } = use(FormDraftsContext);
  const getErrorMessage = useErrorMessage();
  const key = createDraftKey(name, params);

  const scope = useMemo(() => {
    const showError = (error) => showErrorToast(getErrorMessage(error));
    return {
      canReopen: sheets !== undefined,
      findRecovered: (commandName) => drafts.findRecovered(key, commandName),
      markRestored: () => drafts.markRestored(key),
      markInterrupted: () => drafts.markInterrupted(key),
      hasDraft: () => drafts.hasDraft(key),
      saveDraft: (fields) =>
        drafts
          .saveDraft({ ...fields, ...getLocation(), key, sheets })
          .catch(showError),
      removeDraft: () => drafts.removeDraft(key).catch(showError),
      releaseDraft: () => drafts.releaseDraft(key).catch(showError),
    };
  }, [drafts, getLocation, getErrorMessage, key, sheets]);

  useEffect(() => scope.releaseDraft, [scope]);

  return <DraftScopeContext value={scope}>{children}</DraftScopeContext>;
}
