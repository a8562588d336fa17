import MenuRow from "../../../components/MenuRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useCalendar } from "../../../hooks/useCalendar.js";
import { useDerivedValue } from "../../../hooks/useDerivedValue.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { BUYING_ALERTS } from "../buyingAlertSource.js";

export default function AlertsCard() {
  const format = useFormat();
  const { listItems, describeItem } = BUYING_ALERTS;
  const alerts = useDerivedValue(listItems, useCalendar());
  return (
    <RowsCard
      title="Needs a look"
      items={alerts}
      renderRow={(alert) => (
        <MenuRow key={alert.id} {...describeItem(alert, { format })} />
      )}
    />
  );
}
