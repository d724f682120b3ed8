import dayjs from "dayjs";
import duration from "dayjs/plugin/duration";
import relativeTime from "dayjs/plugin/relativeTime";

dayjs.extend(duration);
dayjs.extend(relativeTime);

const AGE_UNITS = [
  ["day", "d"],
  ["hour", "h"],
  ["minute", "m"],
];

// The "H" format token wraps at 24 hours.
function getWholeHours(span) {
  return Math.floor(span.asHours());
}

/** "04:37", and "1:04:37" from one hour on. */
export function formatElapsed(seconds) {
  const span = dayjs.duration(seconds, "seconds");
  const hours = getWholeHours(span);
  return hours > 0 ? `${hours}:${span.format("mm:ss")}` : span.format("mm:ss");
}

/** Hours and minutes: "1:47". */
export function formatRemaining(seconds) {
  const span = dayjs.duration(seconds, "seconds");
  return `${getWholeHours(span)}:${span.format("mm")}`;
}

/** The largest whole unit between `time` and `now`: "14s", "12m", "3h" or "2d". */
export function formatAge(time, now) {
  for (const [unit, suffix] of AGE_UNITS) {
    const count = dayjs(now).diff(time, unit);
    if (count > 0) return `${count}${suffix}`;
  }
  return `${Math.max(0, dayjs(now).diff(time, "second"))}s`;
}

/** Whole seconds until `time`, rounded up: "4s". */
export function formatCountdown(time, now) {
  return `${Math.max(0, Math.ceil(dayjs(time).diff(now, "second", true)))}s`;
}

/** "just now", or "3 hours ago". */
export function formatRelativeTime(time, now) {
  return dayjs(now).diff(time, "minute") < 1 ? "just now" : dayjs(time).from(now);
}

/** "09:41" on the day of `now`, else "9 Jan". */
export function formatClockTime(time, now) {
  return dayjs(time).format(dayjs(time).isSame(now, "day") ? "HH:mm" : "D MMM");
}
