import { toMinute, type Moment } from "@/utils/times";

/**
 * Hermes's `Date` keeps the old zone after the phone's zone changes (facebook/hermes#1751), so
 * the local date and time come from a formatter made afresh for each reading.
 */
export function readClock(): Moment {
  const now = new Date();
  const parts = new Intl.DateTimeFormat("en-GB", {
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    hourCycle: "h23",
  }).formatToParts(now);
  const part = (type: Intl.DateTimeFormatPartTypes) =>
    parts.find((each) => each.type === type)?.value;
  return {
    date: `${part("year")}-${part("month")}-${part("day")}`,
    minute: toMinute(`${part("hour")}:${part("minute")}`),
    instant: now.toISOString(),
  };
}
