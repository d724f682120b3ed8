import { LATE_START_WINDOW_MS, STOP_REASON_WINDOW_MS } from "./timing";

// The reason in these notices is a present condition, where that of a stop is a past event.
const START_FAILURE_CODES = ["notConfirmed", "notRecording"];

export function createNotice(code, { now, reason }, elapsedSec = null) {
  return { code, at: now, reason, elapsedSec };
}

/** True if a recording that begins at `now` comes from the start that `notice` reports. */
export function isLateStart(notice, now) {
  return notice?.code === "notConfirmed" && now - notice.at <= LATE_START_WINDOW_MS;
}

/** Adds a reason that arrives just after its notice, and drops a start failure that is resolved. */
export function updateNoticeReason(recording, { now, reason }) {
  const { notice } = recording;
  if (!notice) return recording;
  if (reason && !notice.reason && now - notice.at <= STOP_REASON_WINDOW_MS) {
    return { ...recording, notice: { ...notice, reason } };
  }
  const isResolved = !reason && notice.reason && START_FAILURE_CODES.includes(notice.code);
  return isResolved ? { ...recording, notice: null } : recording;
}
