const guardsController = new AbortController();

/**
 * Makes the browser ask before it reloads or closes the page, while
 * `hasUnsavedChanges()`. Returns the function that removes the guard.
 */
export function addUnloadGuard(hasUnsavedChanges) {
  function handleBeforeUnload(event) {
    if (hasUnsavedChanges()) event.preventDefault();
  }
  const { signal } = guardsController;
  window.addEventListener("beforeunload", handleBeforeUnload, { signal });
  return () => window.removeEventListener("beforeunload", handleBeforeUnload);
}

export function reloadWithoutPrompt() {
  guardsController.abort();
  window.location.reload();
}
