import { HILIGHT_REQUEST } from "../protocol/requests";
import { HILIGHT_INTERVAL_MS } from "./timing";

/** Returns `markHilight()`, which resolves to whether the camera confirmed the mark. */
export function createHilightMarker({ store, getLink, tracker, showNotice, onFeedback }) {
  let lastSentAt = -Infinity;

  return async function markHilight() {
    const isRecording = store.getState().recording.phase === "recording";
    if (!isRecording || Math.abs(Date.now() - lastSentAt) < HILIGHT_INTERVAL_MS) return false;

    lastSentAt = Date.now();
    const { outcome } = await getLink().sendRequest(HILIGHT_REQUEST);
    if (outcome === "confirmed") {
      const count = store.getState().recording.hilightCount + 1;
      onFeedback({ type: "hilight", count });
      tracker.dispatch("hilightAcknowledged");
    } else if (outcome !== "linkClosed") {
      showNotice("notConfirmed");
    }
    return outcome === "confirmed";
  };
}
