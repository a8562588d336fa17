import { useEngine } from "../hooks/useWorkspace.js";
import { colors } from "../theme/index.js";
import IconButton from "./IconButton.js";

/** The button equivalent of pull to refresh. */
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
