import { shallow } from "zustand/vanilla/shallow";
import { UNKNOWN_STATUS } from "../protocol/statuses";
import { evaluateAlerts } from "./alertRules";
import { createTimer } from "./timer";

/** Owns `alertIds` in the session's `store`, and reports each new alert and recording notice. */
export function createAlertMonitor({ store, onFeedback }) {
  const dismissedIds = new Set();
  const deferralTimer = createTimer();
  let history = {};
  let lastNotice = null;
  let unsubscribe = null;

  function reportNotice({ notice }) {
    // A notice that only gained a reason keeps its code and time.
    const isNew = notice && (notice.code !== lastNotice?.code || notice.at !== lastNotice.at);
    lastNotice = notice;
    if (isNew) onFeedback({ type: "notice", notice });
  }

  function updateAlerts() {
    const { recording, status, isStatusCurrent, alertIds } = store.getState();
    reportNotice(recording);

    // Cached values raise no alert: the camera may have cooled down or been recharged since.
    const state = { recording, isStatusCurrent, status: isStatusCurrent ? status : UNKNOWN_STATUS };
    const result = evaluateAlerts(history, state, Date.now());
    history = result.history;
    for (const id of result.firedIds) {
      dismissedIds.delete(id);
      onFeedback({ type: "alert", id });
    }
    scheduleDeferredAlerts(result.activeIds);

    const visibleIds = result.activeIds.filter((id) => !dismissedIds.has(id));
    if (result.firedIds.length > 0)
      store.setState({ alertIds: visibleIds, lastAlertAt: Date.now() });
    else if (!shallow(visibleIds, alertIds)) store.setState({ alertIds: visibleIds });
  }

  // Without a link nothing else may change the store before a deferred alert is due.
  function scheduleDeferredAlerts(activeIds) {
    const dueTimes = activeIds.map((id) => history[id].deferredUntil).filter(Boolean);
    if (dueTimes.length > 0) deferralTimer.start(updateAlerts, Math.min(...dueTimes) - Date.now());
    else deferralTimer.stop();
  }

  function dismissAlert(id) {
    dismissedIds.add(id);
    updateAlerts();
  }

  function start() {
    unsubscribe = store.subscribe(updateAlerts);
  }

  function stop() {
    unsubscribe();
    deferralTimer.stop();
  }

  return { start, stop, dismissAlert };
}
