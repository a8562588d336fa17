import { ErrorBoundary } from "react-error-boundary";

const reportFatalError = (error) =>
  globalThis.ErrorUtils.reportFatalError(error);

/**
 * React Native crashes on an uncaught render error without calling the global
 * handler, which redacts it. This outermost boundary passes it to that handler.
 */
export default function FatalErrorBoundary({ children }) {
  return (
    <ErrorBoundary fallback={null} onError={reportFatalError}>
      {children}
    </ErrorBoundary>
  );
}
