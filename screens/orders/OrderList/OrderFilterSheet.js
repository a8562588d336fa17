import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/sheet/Sheet.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecords } from "../../../hooks/useRecords.js";
import { ORDER_FILTERS } from "./orderFilters.js";

/** Closes with the chosen entry of ORDER_FILTERS. */
export default function OrderFilterSheet({ onClose }) {
  const orders = useRecords("orders");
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
            value={orders
              .filter((order) => filter.isMatch(order, today))
              .length.toLocaleString()}
            onPress={() => onClose(filter)}
          />
        ))}
      </DividedList>
    </Sheet>
  );
}
