import { findDayOrder } from "@drumside/domain/standing/findDayOrder.js";
import {
  formatDayOfWeek,
  listNextDates,
} from "@drumside/domain/standing/schedule.js";
import { getDay } from "@drumside/domain/standing/standingDay.js";
import { createStandingOrder } from "@drumside/domain/standing/standingOrder.js";
import { useWatch } from "react-hook-form";
import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";

const SHOWN_DATE_COUNT = 3;

const scheduleSchema = createStandingOrder.input.pick({
  weekdays: true,
  intervalWeeks: true,
  startDate: true,
  pauses: true,
});

function listConfirmedDates(records, standingOrder, today) {
  const isConfirmed = (date) =>
    findDayOrder(records, getDay(standingOrder, date).orderId)?.status ===
    "confirmed";
  return Object.keys(standingOrder.days)
    .filter((date) => date >= today && isConfirmed(date))
    .sort();
}

/** The next dates of the form's schedule, and those that an edit no longer reaches. */
export default function ScheduleSummary({ standingOrder }) {
  const format = useFormat();
  const records = useRecordSet();
  const { data: schedule } = scheduleSchema.safeParse(useWatch());
  if (!schedule) return null;

  const formatDates = (dates) =>
    dates.map((date) => formatDayOfWeek(date, format)).join(", ");
  const nextDates = listNextDates(schedule, format.today, SHOWN_DATE_COUNT);
  const confirmedDates = standingOrder
    ? listConfirmedDates(records, standingOrder, format.today)
    : [];
  return (
    <>
      <Notice
        icon="calendar-outline"
        message={
          nextDates.length > 0
            ? `Next: ${formatDates(nextDates)}`
            : "Paused until further notice"
        }
      />
      {confirmedDates.length > 0 && (
        <Notice
          tone="amber"
          message={`Already confirmed: ${formatDates(confirmedDates)}. Changes here leave confirmed orders as they are.`}
        />
      )}
    </>
  );
}
