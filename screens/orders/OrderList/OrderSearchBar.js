import { memo, use } from "react";
import Button from "../../../components/Button.js";
import IconButton from "../../../components/IconButton.js";
import SearchBar from "../../../components/SearchBar.js";
import { useSheet } from "../../../hooks/useSheet.js";
import OrderFilterSheet from "./OrderFilterSheet.js";
import { OrderSelectionContext } from "./useOrderSelection.js";

/** `onFilter` gets the chosen entry of ORDER_FILTERS. */
function OrderSearchBar({ onSearch, onFilter, addAction, canSelect }) {
  const openSheet = useSheet();
  const { selectIds } = use(OrderSelectionContext);

  function chooseFilter() {
    openSheet(OrderFilterSheet).then((filter) => filter && onFilter(filter));
  }

  return (
    <SearchBar placeholder="No. or customer" onSearch={onSearch}>
      <IconButton icon="funnel-outline" label="Filter" onPress={chooseFilter} />
      {addAction && <Button icon="add" isCompact {...addAction} />}
      {canSelect && (
        <IconButton
          icon="checkbox-outline"
          label="Select orders"
          onPress={() => selectIds([])}
        />
      )}
    </SearchBar>
  );
}

export default memo(OrderSearchBar);
