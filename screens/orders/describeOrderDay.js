import { formatDayOfWeek } from "@drumside/domain/standing/schedule.js";

/** The delivery day, or without one the day on which the order was taken. */
export function describeOrderDay({ dueDate, createdAt }, format) {
  if (!dueDate) return format.formatTimestampDate(createdAt);
  return `For ${dueDate === format.today ? "today" : formatDayOfWeek(dueDate, format)}`;
}
