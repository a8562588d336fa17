import { useEffect, useRef } from "react";
import { View } from "react-native";

const getLayout = (element) => ({
  x: element.offsetLeft,
  y: element.offsetTop,
  width: element.offsetWidth,
  height: element.offsetHeight,
});

/**
 * A FlatList's `CellRendererComponent`, whose `onLayout` fires as on a phone. That of
 * react-native-web misses a cell that moves, and measures a covered screen's cells as
 * empty. With such offsets the list finds no end to its window, and mounts every row.
 */
export default function ListCell({ index, onLayout, style, children }) {
  const cellRef = useRef(null);

  useEffect(() => {
    const cell = cellRef.current;
    const observer = new ResizeObserver(() => {
      const layout = getLayout(cell);
      if (layout.width > 0) onLayout({ nativeEvent: { layout } });
    });
    // It reports at once, and again when the header or any cell changes size.
    observer.observe(cell.parentElement);
    return () => observer.disconnect();
  }, [index, onLayout]);

  return (
    <View ref={cellRef} style={style}>
      {children}
    </View>
  );
}
