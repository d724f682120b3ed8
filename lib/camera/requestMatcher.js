import { CHANNELS } from "../protocol/channels";
import { HARDWARE_INFO_REQUEST } from "../protocol/requests";
import { createTimer } from "./timer";
import { REQUEST_TIMEOUT_MS } from "./timing";

function getKey({ channel, id }) {
  return `${channel}:${id}`;
}

/**
 * Matches replies to requests. A reply carries no sequence number, so one request is in flight per
 * channel and id. Others with the same key wait; requests with another key never do.
 *
 * `onStall` is called when the command channel has stopped answering.
 */
export function createRequestMatcher({ writeRequest, onStall }) {
  // The first entry of each queue is in flight.
  const queues = new Map();
  // Keys of timed-out commands whose reply may still arrive.
  const staleKeys = new Set();
  let isClosed = false;

  /**
   * Resolves to `{ outcome, payload }`, where `outcome` is "confirmed", "rejected", "timedOut" or
   * "linkClosed". Never rejects.
   */
  function sendRequest(request, timeoutMs = REQUEST_TIMEOUT_MS) {
    if (isClosed) return Promise.resolve({ outcome: "linkClosed" });
    return new Promise((resolve) => {
      const key = getKey(request);
      const entry = { request, timeoutMs, resolve, createdAt: Date.now(), timer: createTimer() };
      queues.set(key, [...(queues.get(key) ?? []), entry]);
      if (queues.get(key).length === 1) writeFirstEntry(key);
    });
  }

  function writeFirstEntry(key) {
    const [entry] = queues.get(key);
    // A request that waited out its own timeout is no longer what the rider asked for.
    if (Date.now() - entry.createdAt > entry.timeoutMs) {
      resolveFirstEntry(key, { outcome: "timedOut" });
      return;
    }
    entry.timer.start(() => handleTimeout(entry.request), entry.timeoutMs);
    writeRequest(entry.request);
  }

  function resolveFirstEntry(key, result) {
    const entry = queues.get(key).shift();
    entry.timer.stop();
    entry.resolve(result);
    if (queues.get(key).length > 0) writeFirstEntry(key);
  }

  function handleTimeout(request) {
    if (request.channel === CHANNELS.command && request !== HARDWARE_INFO_REQUEST) {
      discardLateReplies(getKey(request));
    }
    resolveFirstEntry(getKey(request), { outcome: "timedOut" });
  }

  // A late reply would confirm the next command with the same id, and start and stop share one.
  // The camera answers in order, so the reply to a later hardware info request ends that risk.
  async function discardLateReplies(key) {
    const isBarrierPending = staleKeys.size > 0;
    staleKeys.add(key);
    if (isBarrierPending) return;
    const { outcome } = await sendRequest(HARDWARE_INFO_REQUEST);
    if (outcome === "timedOut") onStall();
  }

  function handleReply({ channel, id, isSuccess, payload }) {
    const key = getKey({ channel, id });
    if (key === getKey(HARDWARE_INFO_REQUEST)) staleKeys.clear();
    if (staleKeys.has(key) || !queues.get(key)?.length) return;
    resolveFirstEntry(key, { outcome: isSuccess ? "confirmed" : "rejected", payload });
  }

  function close() {
    isClosed = true;
    for (const entry of [...queues.values()].flat()) {
      entry.timer.stop();
      entry.resolve({ outcome: "linkClosed" });
    }
    queues.clear();
  }

  return { sendRequest, handleReply, close };
}
