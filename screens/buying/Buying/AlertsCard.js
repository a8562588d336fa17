import MenuRow from "../../../components/MenuRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useRoastery } from "../../../hooks/useWorkspace.js";
import { BUYING_ALERTS } from "../buyingAlertSource.js";

export default function AlertsCard() {
  const format = useFormat();
  const records = useRecordSet();
  const roastery = useRoastery();
  const { listItems, describeItem } = BUYING_ALERTS;
  return (
    <RowsCard
      title="Needs a look"
      items={listItems(records, { today: format.today, roastery })}
      renderRow={(alert) => (
        <MenuRow key={alert.id} {...describeItem(alert, { format })} />
      )}
    />
  );
}
