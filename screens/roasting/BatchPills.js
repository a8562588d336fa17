import { isVoided } from "@drumside/domain/shelf/batch.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { statuses } from "../../theme/index.js";
import FreshnessPill from "./FreshnessPill.js";

function StatePill({ batch }) {
  if (isVoided(batch)) return <Pill {...statuses.batchEvent.voided} />;
  if (batch.isRejected) return <Pill {...statuses.batch.rejected} />;
  if (batch.isHeld) return <Pill {...statuses.batchEvent.held} />;
  if (!isPositive(batch.onHandKg)) return <Pill {...statuses.batch.usedUp} />;
  return <FreshnessPill batch={batch} />;
}

/** The state of a batch, then the pills in `children`. */
export default function BatchPills({ batch, children }) {
  return (
    <RecordPills record={batch}>
      <StatePill batch={batch} />
      {children}
    </RecordPills>
  );
}
