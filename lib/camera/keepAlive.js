import { KEEP_ALIVE_REQUEST } from "../protocol/requests";
import { createTimer } from "./timer";
import {
  INACTIVITY_TIMEOUT_MS,
  KEEP_ALIVE_INTERVAL_MS,
  KEEP_ALIVE_TIMEOUT_MS,
  MAX_TIMER_LATENESS_MS,
  REQUEST_TIMEOUT_MS,
} from "./timing";

/** Keeps a camera awake, and closes its link after `INACTIVITY_TIMEOUT_MS` without a message. */
export function createKeepAlive({ onReply }) {
  const sendTimer = createTimer();
  const inactivityTimer = createTimer();

  async function sendKeepAlive(link) {
    sendTimer.start(() => sendKeepAlive(link), KEEP_ALIVE_INTERVAL_MS);
    const { outcome } = await link.sendRequest(KEEP_ALIVE_REQUEST, KEEP_ALIVE_TIMEOUT_MS);
    if (outcome === "confirmed" && link.isOpen()) onReply();
  }

  function scheduleInactivityCheck(link, delayMs) {
    const dueAt = Date.now() + delayMs;
    inactivityTimer.start(() => checkInactivity(link, Date.now() - dueAt), delayMs);
  }

  function checkInactivity(link, latenessMs) {
    const remainingMs = link.getLastMessageAt() + INACTIVITY_TIMEOUT_MS - Date.now();
    if (remainingMs > 0) {
      scheduleInactivityCheck(link, remainingMs);
    } else if (latenessMs > MAX_TIMER_LATENESS_MS) {
      // A suspended process sent no keep-alive. The overdue one serves as a probe.
      scheduleInactivityCheck(link, REQUEST_TIMEOUT_MS);
    } else {
      link.close();
    }
  }

  function start(link) {
    scheduleInactivityCheck(link, INACTIVITY_TIMEOUT_MS);
    sendKeepAlive(link);
  }

  function stop() {
    sendTimer.stop();
    inactivityTimer.stop();
  }

  return { start, stop };
}
