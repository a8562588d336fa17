import {
  describeSchedule,
  findPause,
} from "@drumside/domain/standing/schedule.js";
import MenuRow from "../../components/MenuRow.js";
import Pill from "../../components/Pill.js";
import RecordPills from "../../components/RecordPills.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { statuses } from "../../theme/index.js";
import { describeLine } from "./describeLine.js";

/** Without `customerName`, the schedule is the title. */
export default function StandingOrderRow({ standingOrder, customerName }) {
  const records = useRecordSet();
  const { today, formatCalendarDate } = useFormat();
  const pause = findPause(standingOrder, today);
  const [title, ...details] = [
    customerName,
    describeSchedule(standingOrder),
    ...standingOrder.lines.map((line) => describeLine(records, line)),
  ].filter(Boolean);
  return (
    <MenuRow
      title={title}
      subtitle={details.join("\n")}
      routeName="StandingOrderEditor"
      params={{ standingOrderId: standingOrder.id }}
    >
      <RecordPills record={standingOrder}>
        {pause && (
          <Pill
            {...statuses.standing.paused}
            {...(pause.to && {
              label: `Paused until ${formatCalendarDate(pause.to)}`,
            })}
          />
        )}
      </RecordPills>
    </MenuRow>
  );
}
