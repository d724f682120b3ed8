import { getBatteryPercent } from "./selectors";
import { ALERT_REARM_DELAY_MS } from "./timing";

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
    isActive: ({ recording }) => recording.phase === "uncertain" && recording.wasInterrupted,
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

/**
 * Evaluates every rule against the session `state`. `history` maps the id of each alert that has
 * fired to the time since which it has been clear, or null. An alert fires again only after it has
 * been clear for `ALERT_REARM_DELAY_MS`.
 */
export function evaluateAlerts(history, state, now) {
  const nextHistory = { ...history };
  const activeIds = [];
  const firedIds = [];

  for (const { id, isActive, isClear, supersededBy } of ALERT_RULES) {
    const clearSince = history[id];
    const isArmed =
      !(id in history) || (clearSince !== null && now - clearSince >= ALERT_REARM_DELAY_MS);
    if (isActive(state)) {
      nextHistory[id] = null;
      if (activeIds.includes(supersededBy)) continue;
      activeIds.push(id);
      if (isArmed) firedIds.push(id);
    } else if (clearSince === null && isClear(state)) {
      nextHistory[id] = now;
    }
  }
  return { history: nextHistory, activeIds, firedIds };
}
