import Button from "../../components/Button.js";
import LaunchScreen from "./LaunchScreen.js";

export default function AppErrorScreen({ onRetry, children }) {
  return (
    <LaunchScreen
      title="Something went wrong"
      message="Everything you saved is still on this device."
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
      {children}
    </LaunchScreen>
  );
}
