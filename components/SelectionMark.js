import { colors } from "../theme/index.js";
import Icon from "./Icon.js";

export default function SelectionMark({ isSelected }) {
  return (
    <Icon
      name={isSelected ? "checkbox" : "square-outline"}
      size={24}
      color={isSelected ? colors.primary : colors.textSecondary}
    />
  );
}
