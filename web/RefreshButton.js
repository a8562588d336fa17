import IconButton from "../components/IconButton.js";
import { useEngine } from "../hooks/useWorkspace.js";
import { colors } from "../theme/index.js";

/** A browser has no pull to refresh. */
export default function RefreshButton() {
  const engine = useEngine();
  return (
    <IconButton
      icon="refresh"
      label="Refresh"
      color={colors.primary}
      onPress={engine.synchronize}
    />
  );
}
