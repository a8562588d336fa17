import DividedList from "../../components/DividedList.js";
import ListRow from "../../components/ListRow.js";
import Sheet from "../../components/sheet/Sheet.js";
import { statuses } from "../../theme/index.js";

const { bagsCounted, bagsOpened, bagsWrittenOff } = statuses.batchEvent;

const ACTIONS = {
  printLabels: { title: "Print labels", icon: "print-outline" },
  countBags: { title: "Count", icon: bagsCounted.icon },
  openBags: {
    title: "Open",
    subtitle: "Back to loose coffee",
    icon: bagsOpened.icon,
  },
  writeOffBags: { title: "Write off", icon: bagsWrittenOff.icon, tone: "red" },
};

/** Closes with "printLabels" or the name of a bag command. */
export default function BagActionsSheet({ title, onClose }) {
  return (
    <Sheet title={title} onDismiss={onClose}>
      <DividedList>
        {Object.entries(ACTIONS).map(([action, rowProps]) => (
          <ListRow key={action} {...rowProps} onPress={() => onClose(action)} />
        ))}
      </DividedList>
    </Sheet>
  );
}
