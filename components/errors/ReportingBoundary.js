import { ErrorBoundary } from "react-error-boundary";
import { useServices } from "../../hooks/useServices.js";

/** Reports a render error, and shows `renderFallback(retry)` in its place. */
export default function ReportingBoundary({ renderFallback, children }) {
  const { crashReporter } = useServices();
  return (
    <ErrorBoundary
      onError={(error) => crashReporter.reportError(error)}
      fallbackRender={({ resetErrorBoundary }) =>
        renderFallback(resetErrorBoundary)
      }
    >
      {children}
    </ErrorBoundary>
  );
}
