import Button from "../Button.js";

export const describeKeptWork = (hasUnsavedInput) =>
  hasUnsavedInput
    ? "What you typed is kept, and everything you saved keeps syncing."
    : "Everything you saved is safe, and keeps syncing.";

export default function RetryButtons({ onRetry, onStartAgain }) {
  return (
    <>
      <Button label="Try again" onPress={onRetry} />
      {onStartAgain && (
        <Button
          label="Discard what I typed"
          variant="secondary"
          onPress={onStartAgain}
        />
      )}
    </>
  );
}
