import {
  isArrivalUnconfirmed,
  isExpectedLot,
  isLowStock,
} from "@drumside/domain/inventory/lot.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";

export default function LotPills({ lot, children }) {
  const roastery = useRoastery();
  const { formatCalendarDate, formatWeight, today } = useFormat();
  return (
    <RecordPills record={lot}>
      {isExpectedLot(lot, today) && (
        <Pill
          label={`${formatWeight(lot.onHandKg)} expected ${formatCalendarDate(lot.arrivedAt)}`}
          tone="sky"
          icon="boat-outline"
        />
      )}
      {isArrivalUnconfirmed(lot, today) && (
        <Pill {...statuses.record.arrivalUnconfirmed} />
      )}
      {isLowStock(lot, roastery, today) && (
        <Pill {...statuses.record.lowStock} />
      )}
      {children}
    </RecordPills>
  );
}
