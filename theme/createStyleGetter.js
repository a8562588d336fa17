import { StyleSheet } from "react-native";

/**
 * Returns `getStyle(value)`, which makes `createStyle(value)` once for each of a
 * prop's few values. A style that keeps its identity is not processed again.
 */
export function createStyleGetter(createStyle) {
  const stylesByValue = new Map();
  return function getStyle(value) {
    if (!stylesByValue.has(value)) {
      const { style } = StyleSheet.create({ style: createStyle(value) });
      stylesByValue.set(value, style);
    }
    return stylesByValue.get(value);
  };
}
