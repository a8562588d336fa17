import { colors } from "../theme/index.js";
import IconButton from "./IconButton.js";

/** Takes the item that `itemLabel` names out of a form's list. */
export default function RemoveButton({ itemLabel, onPress, style }) {
  return (
    <IconButton
      isFlat
      icon="trash-outline"
      label={`Remove ${itemLabel}`}
      color={colors.danger}
      onPress={onPress}
      style={style}
    />
  );
}
