import { createGetStatusesRequest, createRegisterStatusesRequest } from "../protocol/requests";
import {
  DURATION_STATUS_ID,
  ENCODING_STATUS_ID,
  getStatusIds,
  parseStatuses,
  UNKNOWN_STATUS,
} from "../protocol/statuses";
import { ENCODING_STATUS_TIMEOUT_MS } from "./timing";

/** Owns `status`, `isStatusCurrent` and `updatedAt` in the session's `store`. */
export function createStatusSync({ store, model, getLink }) {
  const statusIds = getStatusIds(model);
  let needsRegistration = false;
  let lastStatusAt = 0;

  /** The first statuses on a link replace the cached values; later ones hold only changes. */
  function applyStatuses(statuses) {
    const { status, isStatusCurrent } = store.getState();
    lastStatusAt = Date.now();
    store.setState({
      status: { ...(isStatusCurrent ? status : UNKNOWN_STATUS), ...statuses },
      isStatusCurrent: true,
      updatedAt: lastStatusAt,
    });
    // A running duration without Encoding = 1 means that a notification was missed.
    const isContradictory = isStatusCurrent && status.isEncoding === false;
    if (isContradictory && statuses.durationSec > 0 && !("isEncoding" in statuses)) queryStatus();
  }

  // One unsupported id can fail the whole registration, and Encoding matters most. It is first
  // read with the duration, from which a waiting press learns when the recording began.
  async function registerSeparately(link) {
    const otherIds = statusIds.filter((id) => id !== ENCODING_STATUS_ID);
    const requests = [
      createGetStatusesRequest([ENCODING_STATUS_ID, DURATION_STATUS_ID]),
      ...[ENCODING_STATUS_ID, ...otherIds].map((id) => createRegisterStatusesRequest([id])),
    ];
    for (const request of requests) {
      const { outcome } = await link.sendRequest(request);
      if (outcome !== "confirmed" && outcome !== "rejected") return outcome;
    }
    return "confirmed";
  }

  async function registerStatuses(link) {
    needsRegistration = false;
    let { outcome } = await link.sendRequest(createRegisterStatusesRequest(statusIds));
    if (outcome === "rejected") outcome = await registerSeparately(link);
    if (!link.isOpen()) return;
    needsRegistration = outcome === "timedOut";
    // A camera that reports nothing must not leave cached values on show as current.
    if (!store.getState().isStatusCurrent) applyStatuses({});
  }

  /** Resolves to the fields that the camera returned, or null when it did not reply. */
  async function queryStatus() {
    const result = await getLink()?.sendRequest(createGetStatusesRequest(statusIds));
    return result?.payload ? parseStatuses(result.payload) : null;
  }

  /** True when a missed Encoding notification could be hiding the start or end of a recording. */
  function isEncodingStatusStale() {
    const { status, recording } = store.getState();
    if (status.isEncoding === null)
      return recording.phase === "uncertain" || status.durationSec > 0;
    return status.isEncoding && Date.now() - lastStatusAt > ENCODING_STATUS_TIMEOUT_MS;
  }

  /** An unchanged status is never notified, so a keep-alive reply confirms the current values. */
  function handleKeepAliveReply() {
    store.setState({ updatedAt: Date.now() });
    if (needsRegistration) registerStatuses(getLink());
    else if (isEncodingStatusStale()) queryStatus();
  }

  return { applyStatuses, registerStatuses, queryStatus, handleKeepAliveReply };
}
