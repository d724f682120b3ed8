import { getBatteryPercent } from "./selectors";
import { ALERT_REARM_DELAY_MS, ALERT_RECURRENCE_DELAY_MS } from "./timing";

export const LOW_BATTERY_PERCENT = 20;
export const CRITICAL_BATTERY_PERCENT = 10;
export const LOW_VIDEO_SEC = 5 * 60;
const BATTERY_HYSTERESIS_PERCENT = 5;
const VIDEO_HYSTERESIS_SEC = 2 * 60;

function createFlagRule(id, field) {
  return {
    id,
    isActive: ({ status }) => status[field] === true,
    isClear: ({ status }) => status[field] === false,
  };
}

function createCardRule(id, sdStatus) {
  return {
    id,
    isActive: ({ status }) => status.sdStatus === sdStatus,
    isClear: ({ status }) => status.sdStatus === "ok",
  };
}

function createBatteryRule(id, thresholdPercent) {
  return {
    id,
    isActive: ({ status }) => (getBatteryPercent(status) ?? Infinity) <= thresholdPercent,
    isClear: ({ status }) =>
      getBatteryPercent(status) >= thresholdPercent + BATTERY_HYSTERESIS_PERCENT,
  };
}

// In order of urgency. An unknown value is neither active nor clear.
const ALERT_RULES = [
  {
    id: "linkLost",
    isActive: ({ recording, isStatusCurrent }) =>
      recording.phase === "uncertain" && recording.wasInterrupted && !isStatusCurrent,
    isClear: ({ recording }) => recording.phase !== "uncertain",
  },
  createCardRule("cardMissing", "missing"),
  createCardRule("cardFull", "full"),
  createCardRule("cardError", "error"),
  createFlagRule("overheating", "isOverheating"),
  createBatteryRule("batteryCritical", CRITICAL_BATTERY_PERCENT),
  {
    id: "videoLow",
    isActive: ({ status }) =>
      status.mode !== "photo" &&
      status.sdStatus === "ok" &&
      (status.remainingVideoSec ?? Infinity) < LOW_VIDEO_SEC,
    isClear: ({ status }) => status.remainingVideoSec >= LOW_VIDEO_SEC + VIDEO_HYSTERESIS_SEC,
  },
  { ...createBatteryRule("batteryLow", LOW_BATTERY_PERCENT), supersededBy: "batteryCritical" },
  createFlagRule("tooCold", "isTooCold"),
  createFlagRule("cardSlow", "isCardSlow"),
];

/** `entry` is undefined for an alert that has never fired. */
function isDue(entry, now) {
  if (!entry) return true;
  if (entry.clearSince !== null) return now - entry.clearSince >= ALERT_REARM_DELAY_MS;
  return entry.deferredUntil !== null && now >= entry.deferredUntil;
}

/**
 * Evaluates every rule against the session `state`. `history` maps the id of each alert that has
 * fired to `{ clearSince, deferredUntil }`. A condition that returns within `ALERT_REARM_DELAY_MS`
 * is deferred, so that flapping stays silent and a lasting recurrence does not.
 */
export function evaluateAlerts(history, state, now) {
  const nextHistory = { ...history };
  const activeIds = [];
  const firedIds = [];

  for (const { id, isActive, isClear, supersededBy } of ALERT_RULES) {
    const entry = history[id];
    if (!isActive(state)) {
      if (entry?.clearSince === null && isClear(state)) {
        nextHistory[id] = { clearSince: now, deferredUntil: null };
      }
      continue;
    }

    const isSuperseded = activeIds.includes(supersededBy);
    if (!isSuperseded) activeIds.push(id);
    if (isDue(entry, now)) {
      nextHistory[id] = { clearSince: null, deferredUntil: null };
      if (!isSuperseded) firedIds.push(id);
    } else if (entry.clearSince !== null) {
      nextHistory[id] = { clearSince: null, deferredUntil: now + ALERT_RECURRENCE_DELAY_MS };
    }
  }
  return { history: nextHistory, activeIds, firedIds };
}
