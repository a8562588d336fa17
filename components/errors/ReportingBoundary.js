import { use } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { DraftScopeContext } from "../../hooks/useFormDraft.js";
import { useServices } from "../../hooks/useServices.js";

/**
 * Reports a render error, and shows `renderFallback(retry, startAgain)` in its
 * place. `retry` restores a form's unsaved input. If there is any, `startAgain`
 * discards it, because it may be what causes the error.
 */
export default function ReportingBoundary({ renderFallback, children }) {
  const { crashReporter } = useServices();
  const draftScope = use(DraftScopeContext);

  function handleError(error) {
    crashReporter.reportError(error);
    draftScope?.markInterrupted();
  }

  function renderError({ resetErrorBoundary }) {
    function startAgain() {
      draftScope.removeDraft();
      resetErrorBoundary();
    }
    return renderFallback(
      resetErrorBoundary,
      draftScope?.hasDraft() ? startAgain : undefined,
    );
  }

  return (
    <ErrorBoundary onError={handleError} fallbackRender={renderError}>
      {children}
    </ErrorBoundary>
  );
}
