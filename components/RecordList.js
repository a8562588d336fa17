import { createElement, useCallback } from "react";
import {
  FlatList,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
} from "react-native";
import { useAction } from "../hooks/useAction.js";
import { useEngine } from "../hooks/useWorkspace.js";
import { colors, presets } from "../theme/index.js";

const getId = (item) => item.id;

const ListSeparator = () => <View style={styles.separator} />;

/** A virtualized list with pull to refresh. `ItemComponent` gets `item`; memoize it. */
export default function RecordList({
  items,
  ItemComponent,
  header,
  footer,
  empty,
}) {
  const { runAction, isRunning } = useAction(useEngine().synchronize);
  const renderItem = useCallback(
    ({ item }) => createElement(ItemComponent, { item }),
    [ItemComponent],
  );
  return (
    <FlatList
      data={items}
      keyExtractor={getId}
      renderItem={renderItem}
      // Without it, FlatList renders every cell whenever it renders.
      strictMode
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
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
      initialNumToRender={7}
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
