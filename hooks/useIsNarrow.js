import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/index.js";

/** Whether the window is narrow for its text, as a wider one is with large text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.narrowBreakpoint;
}
