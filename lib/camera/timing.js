// Requests
export const REQUEST_TIMEOUT_MS = 5000;

// Connection
export const CONNECT_TIMEOUT_MS = 15_000;
export const CONNECT_RETRY_DELAY_MS = 500;
export const READINESS_POLL_INTERVAL_MS = 250;
export const KEEP_ALIVE_INTERVAL_MS = 3000;
export const KEEP_ALIVE_TIMEOUT_MS = 2500;
export const INACTIVITY_TIMEOUT_MS = 10_000;
// A timer that is later than this was held up by a suspended process.
export const MAX_TIMER_LATENESS_MS = 2000;
// The last delay repeats, and only in the foreground.
export const RECONNECT_DELAYS_MS = [2000, 4000, 8000, 15_000];
export const BACKGROUND_IDLE_TIMEOUT_MS = 5 * 60_000;

// Sleep
// For this long after Sleep has timed out, a disconnect still counts as its answer.
export const LATE_SLEEP_WINDOW_MS = INACTIVITY_TIMEOUT_MS;
// A camera keeps advertising "awake" while it shuts down.
export const SLEEP_ADVERTISEMENT_DELAY_MS = 10_000;

// Recording
export const START_RESEND_DELAY_MS = 500;
export const START_VERIFICATION_DELAY_MS = 3000;
export const SHUTTER_GUARD_MS = 1000;
export const PHOTO_SEQUENCE_DELAY_MS = 2000;
export const SAVE_TIMEOUT_MS = 15_000;
// For this long after an unconfirmed stop, the end of the recording is attributed to that stop.
export const LATE_STOP_WINDOW_MS = REQUEST_TIMEOUT_MS + SAVE_TIMEOUT_MS;
// For this long after an unconfirmed start, a new recording is attributed to that start.
export const LATE_START_WINDOW_MS = 20_000;
// For this long after a recording ends, a new status can still explain why.
export const STOP_REASON_WINDOW_MS = 5000;
// The camera reports whole seconds, so a smaller difference is rounding.
export const MAX_TIMER_DRIFT_MS = 1000;
export const HILIGHT_INTERVAL_MS = 1000;

// Status
// An encoding camera reports its duration every second.
export const ENCODING_STATUS_TIMEOUT_MS = 5000;
export const STATUS_SAVE_INTERVAL_MS = 60_000;
export const ALERT_REARM_DELAY_MS = 30_000;
// A condition that returns before its alert is rearmed fires again only if it lasts this long.
export const ALERT_RECURRENCE_DELAY_MS = 10_000;
export const TRANSIENT_NOTICE_DURATION_MS = 4000;

// Pairing
export const SCAN_DURATION_MS = 30_000;
// The system's bonding prompt may take 30 s on top of an ordinary connect.
export const PAIRING_TIMEOUT_MS = CONNECT_TIMEOUT_MS + 30_000;

// Quick actions and widget
export const MAX_QUICK_ACTION_AGE_MS = 10_000;
export const WIDGET_REFRESH_INTERVAL_MS = 60_000;
export const WIDGET_LIFETIME_MS = 5 * 60_000;
