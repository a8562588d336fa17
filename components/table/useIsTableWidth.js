import { useWindowDimensions } from "react-native";

// Below this, seven columns beside the side rail break their words.
const MIN_TABLE_WINDOW_WIDTH = 1100;

export function useIsTableWidth() {
  return useWindowDimensions().width >= MIN_TABLE_WINDOW_WIDTH;
}
