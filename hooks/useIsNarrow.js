import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/index.js";

export function useIsNarrow() {
  return useWindowDimensions().width < sizes.narrowBreakpoint;
}
