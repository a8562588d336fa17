import { listCustomersOffRound } from "@drumside/domain/delivery/stops.js";
import ListRow from "../../components/ListRow.js";
import RowsCard from "../../components/RowsCard.js";
import { useCalendar } from "../../hooks/useCalendar.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import RoundSheet from "./RoundSheet.js";

export default function OffRoundCard({ date }) {
  const openSheet = useSheet();
  const calendar = useCalendar();
  const records = useRecordSet();
  return (
    <RowsCard
      title="Not on a round"
      hint="Their orders are not on the van. Tap a customer to put them on a round."
      items={listCustomersOffRound(records, { ...calendar, date })}
      renderRow={({ id, name, address }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={address}
          onPress={() => openSheet(RoundSheet, { customerId: id })}
        />
      )}
    />
  );
}
