import { isLowStock } from "@drumside/domain/inventory/lot.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";

export default function LotPills({ lot, children }) {
  const roastery = useRoastery();
  return (
    <RecordPills record={lot}>
      {isLowStock(lot, roastery) && <Pill {...statuses.record.lowStock} />}
      {children}
    </RecordPills>
  );
}
