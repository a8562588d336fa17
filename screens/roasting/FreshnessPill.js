import { isFresh } from "@drumside/domain/shelf/batch.js";
import { countDaysBetween } from "@drumside/domain/values/dates.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Pill from "../../components/Pill.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { statuses } from "../../theme/index.js";

export default function FreshnessPill({ batch }) {
  const { today } = useFormat();
  const status =
    statuses.freshness[
      isFresh(batch, today, useRoastery()) ? "fresh" : "stale"
    ];
  const ageDays = countDaysBetween(batch.roastDate, today);
  const label =
    ageDays > 0
      ? `${status.label}, ${formatCount(ageDays, "day")}`
      : status.label;
  return <Pill {...status} label={label} />;
}
