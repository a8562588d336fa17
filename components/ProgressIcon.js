import { use } from "react";
import { ActivityIndicator } from "react-native";
import { IsSheetOpenContext } from "../hooks/useSheet.js";
import Icon from "./Icon.js";

/** A busy button's spinner. A button that only awaits a sheet keeps its `icon`. */
export default function ProgressIcon({ icon, color }) {
  if (use(IsSheetOpenContext)) {
    return icon && <Icon name={icon} color={color} />;
  }
  return <ActivityIndicator color={color} aria-hidden />;
}
