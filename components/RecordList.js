import {
  createElement,
  memo,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
} from "react";
import {
  FlatList,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
} from "react-native";
import { useAction } from "../hooks/useAction.js";
import { useServices } from "../hooks/useServices.js";
import { useEngine } from "../hooks/useWorkspace.js";
import { colors, presets } from "../theme/index.js";
import DeferredContent from "./DeferredContent.js";

const INITIAL_ROW_COUNT = 7;

const getId = (item) => item.id;

const ListSeparator = memo(() => <View style={styles.separator} />);

/**
 * A virtualized list with pull to refresh. `ItemComponent` gets `item`; memoize it.
 * A new `filterKey`, such as a search's text, returns the list to its top.
 */
export default function RecordList({
  items,
  ItemComponent,
  filterKey,
  header,
  footer,
  empty,
}) {
  const { ListCell } = useServices();
  const { runAction, isRunning } = useAction(useEngine().synchronize);
  const renderItem = useCallback(
    ({ item }) => createElement(ItemComponent, { item }),
    [ItemComponent],
  );

  // The rows below the first screenful are mounted after that has been painted.
  const isFilterNew = useDeferredValue(filterKey) !== filterKey;
  const listRef = useRef(null);
  useLayoutEffect(() => {
    if (isFilterNew) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isFilterNew]);

  return (
    <FlatList
      ref={listRef}
      data={isFilterNew ? items.slice(0, INITIAL_ROW_COUNT) : items}
      keyExtractor={getId}
      renderItem={renderItem}
      // Without it, FlatList renders every cell whenever it renders.
      strictMode
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={
        footer && <DeferredContent>{footer}</DeferredContent>
      }
      ListFooterComponentStyle={styles.footer}
      ListEmptyComponent={empty}
      refreshControl={
        <RefreshControl
          refreshing={isRunning}
          onRefresh={runAction}
          tintColor={colors.primary}
          colors={[colors.primary]}
        />
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // A browser would blur the search field on any scroll.
      keyboardDismissMode={Platform.select({ native: "on-drag" })}
      contentContainerStyle={[presets.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The last row must scroll clear of the toast and the floating button.
  content: { paddingBottom: 104 },
  separator: { height: 10 },
  header: { marginBottom: 10 },
  footer: { marginTop: 10 },
});
