import { useMemo, useState } from "react";
import { FlatList, View } from "react-native";
import { useIsWide } from "../../hooks/useIsWide.js";
import { useSearchText } from "../../hooks/useSearchText.js";
import { presets } from "../../theme/index.js";
import Button from "../Button.js";
import EmptyState from "../EmptyState.js";
import ListRow from "../ListRow.js";
import NoResults from "../NoResults.js";
import SearchInput from "../SearchInput.js";
import Sheet from "./Sheet.js";

/**
 * A searchable choice that closes with the chosen item.
 *
 * - `searchItems(items, query)`: the matching items
 * - `describeItem(item)`: the props of its ListRow
 * - `createAction`: `{label, create}`, where `create(searchText)` resolves to a new item
 */
export default function PickerSheet({
  title,
  noun,
  placeholder,
  items,
  searchItems,
  describeItem,
  createAction,
  emptyMessage = "Add them under More, in the back office.",
  onClose,
}) {
  const isWide = useIsWide();
  const [query, setQuery] = useState("");
  const [text, changeText] = useSearchText(setQuery);
  const matches = useMemo(
    () => searchItems(items, query),
    [searchItems, items, query],
  );

  function pickOnlyMatch() {
    // `matches` lags behind `text` by the debounce.
    const currentMatches = searchItems(items, text);
    if (currentMatches.length === 1) onClose(currentMatches[0]);
  }

  async function createItem() {
    const item = await createAction.create(text.trim());
    if (item) onClose(item);
  }

  return (
    <Sheet
      title={title}
      hasOwnScroll
      onDismiss={onClose}
      footer={
        createAction && (
          <Button
            label={createAction.label}
            icon="add"
            variant="secondary"
            onPress={createItem}
          />
        )
      }
    >
      <View style={presets.column}>
        <SearchInput
          placeholder={placeholder}
          value={text}
          // On a phone the keyboard would cover the list.
          autoFocus={isWide}
          onChangeText={changeText}
          onSubmitEditing={pickOnlyMatch}
        />
      </View>
      <FlatList
        data={matches}
        renderItem={({ item }) => (
          <ListRow {...describeItem(item)} onPress={() => onClose(item)} />
        )}
        ListEmptyComponent={
          items.length > 0 ? (
            <NoResults noun={noun} />
          ) : (
            <EmptyState
              icon="file-tray-outline"
              title={`No ${noun} yet`}
              message={
                createAction
                  ? "Add the first one with the button below."
                  : emptyMessage
              }
            />
          )
        }
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={presets.column}
      />
    </Sheet>
  );
}
