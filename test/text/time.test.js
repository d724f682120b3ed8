import {
  formatAge,
  formatClockTime,
  formatCountdown,
  formatElapsed,
  formatRelativeTime,
  formatRemaining,
} from "../../lib/text/time";

const NOW = new Date(2027, 0, 11, 9, 41).getTime();
const HOUR_MS = 3_600_000;

test.each([
  [0, "00:00"],
  [754, "12:34"],
  [3599, "59:59"],
  [3600, "1:00:00"],
  [25 * 3600 + 61, "25:01:01"],
])("formatElapsed(%i) is %j", (seconds, expectedText) => {
  expect(formatElapsed(seconds)).toBe(expectedText);
});

test.each([
  [0, "0:00"],
  [59, "0:00"],
  [3599, "0:59"],
  [6450, "1:47"],
  [100 * 3600 + 300, "100:05"],
  [800 * 3600 + 300, "800:05"],
])("formatRemaining(%i) is %j", (seconds, expectedText) => {
  expect(formatRemaining(seconds)).toBe(expectedText);
});

test.each([
  [999, "0s"],
  [59_999, "59s"],
  [60_000, "1m"],
  [HOUR_MS, "1h"],
  [49 * HOUR_MS, "2d"],
  [-5000, "0s"],
])("formatAge of %i ms is %j", (ageMs, expectedText) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expectedText);
});

test.each([
  [4000, "4s"],
  [3001, "4s"],
  [-500, "0s"],
])("formatCountdown of %i ms is %j", (remainingMs, expectedText) => {
  expect(formatCountdown(NOW + remainingMs, NOW)).toBe(expectedText);
});

test.each([
  [3 * HOUR_MS, "3 hours ago"],
  [0, "just now"],
  [-HOUR_MS, "just now"],
])("formatRelativeTime of %i ms is %j", (ageMs, expectedText) => {
  expect(formatRelativeTime(NOW - ageMs, NOW)).toBe(expectedText);
});

test.each([
  ["the time on the same day", new Date(2027, 0, 11, 0, 5), "00:05"],
  ["the date on an earlier day", new Date(2027, 0, 10, 23, 59), "10 Jan"],
])("formatClockTime gives %s", (_, date, expectedText) => {
  expect(formatClockTime(date.getTime(), NOW)).toBe(expectedText);
});
