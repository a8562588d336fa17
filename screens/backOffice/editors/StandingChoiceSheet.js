import { describeSchedule } from "@drumside/domain/standing/schedule.js";
import AppText from "../../../components/AppText.js";
import ListRow from "../../../components/ListRow.js";
import Sheet from "../../../components/sheet/Sheet.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { colors } from "../../../theme/index.js";
import { describeLine } from "../../standing/describeLine.js";

/**
 * Asks whose standing orders go on after a merge. `sides` are two `{customer,
 * standingOrders}`. It closes with the standing orders to archive.
 */
export default function StandingChoiceSheet({ sides, onClose }) {
  const records = useRecordSet();
  const describeStandingOrder = (standingOrder) => [
    describeSchedule(standingOrder),
    ...standingOrder.lines.map((line) => describeLine(records, line)),
  ];
  return (
    <Sheet
      title="Both have a standing order"
      icon="repeat-outline"
      tone="violet"
      onDismiss={onClose}
    >
      <AppText color={colors.textSecondary}>
        Which one goes on after the merge?
      </AppText>
      {sides.map(({ customer, standingOrders }, index) => (
        <ListRow
          key={customer.id}
          title={`Only that of ${customer.code}`}
          subtitle={standingOrders.flatMap(describeStandingOrder).join("\n")}
          onPress={() => onClose(sides[1 - index].standingOrders)}
        />
      ))}
      <ListRow
        title="Both"
        subtitle="The customer gets every delivery of both."
        onPress={() => onClose([])}
      />
    </Sheet>
  );
}
