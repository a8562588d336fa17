import { useWindowDimensions } from "react-native";
import { sizes } from "../theme/index.js";

export function useIsWide() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
