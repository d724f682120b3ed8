import { createTimer } from "./timer";
import { TRANSIENT_NOTICE_DURATION_MS } from "./timing";

/** Owns `transientNotice` in the session's `store`: a refusal or failure that is shown briefly. */
export function createTransientNotices({ store, onFeedback }) {
  const timer = createTimer();

  function hideNotice() {
    timer.stop();
    if (store.getState().transientNotice) store.setState({ transientNotice: null });
  }

  function showNotice(code) {
    store.setState({ transientNotice: code });
    timer.start(hideNotice, TRANSIENT_NOTICE_DURATION_MS);
    onFeedback({ type: "notice", notice: { code } });
  }

  return { showNotice, hideNotice };
}
