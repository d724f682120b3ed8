import {
  CRITICAL_BATTERY_PERCENT,
  LOW_BATTERY_PERCENT,
  LOW_VIDEO_SEC,
} from "../../lib/camera/alertRules";
import { getBatteryPercent, getCardFault } from "../../lib/camera/selectors";
import { formatRemaining } from "../../lib/text/time";

export const UNKNOWN_VALUE = "—";
const CARD_LABELS = { ok: "OK", missing: "Missing", full: "Full", error: "Error" };

// Each selector returns `{ kind, value, tone }` for one cell of the status row.

export function selectBatteryCell({ status }) {
  const percent = getBatteryPercent(status);
  if (percent === null) return { kind: "battery", value: UNKNOWN_VALUE, tone: "text" };
  const lowTone = percent <= CRITICAL_BATTERY_PERCENT ? "error" : "warning";
  return {
    kind: "battery",
    value: `${percent}%`,
    tone: percent <= LOW_BATTERY_PERCENT ? lowTone : "text",
  };
}

export function selectRemainingCell({ status }) {
  const { mode, remainingPhotos, remainingVideoSec } = status;
  if (mode === "photo") {
    return {
      kind: "photos",
      value: remainingPhotos?.toLocaleString("en-US") ?? UNKNOWN_VALUE,
      tone: "text",
    };
  }
  if (remainingVideoSec === null) return { kind: "video", value: UNKNOWN_VALUE, tone: "text" };
  const tone = remainingVideoSec < LOW_VIDEO_SEC ? "warning" : "text";
  return { kind: "video", value: formatRemaining(remainingVideoSec), tone };
}

export function selectCardCell({ status }) {
  const value = CARD_LABELS[status.sdStatus] ?? UNKNOWN_VALUE;
  return { kind: "card", value, tone: getCardFault(status) ? "error" : "text" };
}
