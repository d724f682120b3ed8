import { shallow } from "zustand/vanilla/shallow";
import { UNKNOWN_STATUS } from "../protocol/statuses";
import { evaluateAlerts } from "./alertRules";

/** Owns `alertIds` in the session's `store`, and reports each new alert and recording notice. */
export function createAlertMonitor({ store, onFeedback }) {
  const dismissedIds = new Set();
  let history = {};
  let lastNotice = null;
  let unsubscribe = null;

  function reportNotice({ notice }) {
    // A notice that only gained a reason keeps its code and time.
    const isNew = notice && (notice.code !== lastNotice?.code || notice.at !== lastNotice.at);
    lastNotice = notice;
    if (isNew) onFeedback({ type: "notice", notice });
  }

  function update() {
    const { recording, status, isStatusCurrent, alertIds } = store.getState();
    reportNotice(recording);

    // Cached values raise no alert: the camera may have cooled down or been recharged since.
    const state = { recording, status: isStatusCurrent ? status : UNKNOWN_STATUS };
    const result = evaluateAlerts(history, state, Date.now());
    history = result.history;
    for (const id of result.firedIds) {
      dismissedIds.delete(id);
      onFeedback({ type: "alert", id });
    }

    const visibleIds = result.activeIds.filter((id) => !dismissedIds.has(id));
    if (!shallow(visibleIds, alertIds)) store.setState({ alertIds: visibleIds });
  }

  function dismissAlert(id) {
    dismissedIds.add(id);
    update();
  }

  function start() {
    unsubscribe = store.subscribe(update);
  }

  return { start, stop: () => unsubscribe(), dismissAlert };
}
