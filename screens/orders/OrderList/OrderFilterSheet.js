import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/sheet/Sheet.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { applyFilter, ORDER_FILTERS } from "./orderFilters.js";
import { useOrderSection } from "./useOrderSection.js";

/** Closes with the chosen entry of ORDER_FILTERS. */
export default function OrderFilterSheet({ onClose }) {
  const ordersBySection = {
    open: useOrderSection("open"),
    finished: useOrderSection("finished"),
  };
  const { today } = useFormat();
  return (
    <Sheet title="Show only" onDismiss={onClose}>
      <DividedList>
        {ORDER_FILTERS.map((filter) => (
          <ListRow
            key={filter.label}
            icon={filter.icon}
            tone={filter.tone}
            title={filter.label}
            value={applyFilter(
              filter,
              ordersBySection,
              today,
            ).length.toLocaleString()}
            onPress={() => onClose(filter)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
