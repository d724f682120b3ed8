import { encodePresetStatus, encodeStatusValues, splitPayload } from "./encoding";
import { ACTION_NAMES, getRequestName } from "./requests";

export const PROCESSING_TIME_MS = 20;
const DURATION_UPDATE_INTERVAL_MS = 1000;

/** The camera's end of one connection. Subscriptions and registrations end with it. */
export function createCameraLink({ device, onEvent, onPacket, onDrop }) {
  const { state, faults, model } = device;
  const subscribedChannels = new Set();
  const notifiedStatusValues = new Map();
  const requestQueues = { command: [], settings: [], query: [], network: [] };
  const durationTimerId = setInterval(notifyStatusChanges, DURATION_UPDATE_INTERVAL_MS);
  let hasPresetRegistration = false;
  let isOpen = true;

  function canSend(channel) {
    return isOpen && !faults.isUnresponsive && subscribedChannels.has(channel);
  }

  /** Delivers raw packets, which lets a test inject malformed ones. */
  function sendPackets(channel, packets) {
    for (const packet of packets) {
      if (!canSend(channel)) return;
      if (faults.lostPacketCount > 0) faults.lostPacketCount -= 1;
      else onPacket(channel, packet);
    }
  }

  /** `request` is the log entry of the request that `payload` answers. */
  function sendPayload(channel, payload, request = null) {
    const isDelivered = canSend(channel) && faults.lostPacketCount === 0;
    if (isOpen) onEvent({ type: "message", channel, payload, request, isDelivered });
    sendPackets(channel, splitPayload(payload, model.packetSize));
  }

  /** Returns one `[id, length, ...value]` for each status that the camera reports. */
  function getStatusElements(statusIds) {
    const values = encodeStatusValues(state);
    const absentIds = [...model.unsupportedStatusIds, ...faults.omittedStatusIds];
    return statusIds
      .filter((id) => values[id] && !absentIds.includes(id))
      .map((id) => [id, values[id].length, ...values[id]]);
  }

  function encodeStatuses(statusIds) {
    return getStatusElements(statusIds).flat();
  }

  /** Returns the bytes of the statuses that have changed since they were last reported. */
  function takeStatusChanges(statusIds) {
    const elements = getStatusElements(statusIds).filter(
      (element) => notifiedStatusValues.get(element[0]) !== element.join(),
    );
    elements.forEach((element) => notifiedStatusValues.set(element[0], element.join()));
    return elements.flat();
  }

  function resetNotifiedValues(statusIds) {
    statusIds.forEach((id) => notifiedStatusValues.set(id, null));
  }

  function registerStatuses(statusIds) {
    resetNotifiedValues(statusIds);
    return takeStatusChanges(statusIds);
  }

  function notifyStatusChanges() {
    const statusIds = [...notifiedStatusValues.keys()];
    // An omitted status is notified again as soon as it is reported again.
    resetNotifiedValues(statusIds.filter((id) => faults.omittedStatusIds.includes(id)));
    const changes = takeStatusChanges(statusIds);
    if (changes.length > 0) sendPayload("query", [0x93, 0, ...changes]);
  }

  function notifyPresetChange() {
    if (hasPresetRegistration)
      sendPayload("query", [0xf5, 0xf3, ...encodePresetStatus(state, model)]);
  }

  function processNextRequest(channel) {
    const { logEntry, payload } = requestQueues[channel][0];
    const isAction = ACTION_NAMES.includes(logEntry.name);
    const { commandDelayMs = 0, replyDelayMs = 0, losesReplies = false } = isAction ? faults : {};

    function sendReply(reply) {
      if (!losesReplies) sendPayload(channel, reply, logEntry);
      device.publishChanges();
      requestQueues[channel].shift();
      if (requestQueues[channel].length > 0) processNextRequest(channel);
    }

    setTimeout(() => {
      if (state.power !== "on") return;
      const reply = device.executeRequest(logEntry.name, payload, link);
      if (isAction) logEntry.isAccepted = reply[1] === 0;
      if (replyDelayMs === 0) return sendReply(reply);
      device.publishChanges();
      setTimeout(() => sendReply(reply), replyDelayMs);
    }, PROCESSING_TIME_MS + commandDelayMs);
  }

  /** Every request of this app fits one packet, with a 5-bit or a 13-bit length header. */
  function write(channel, packet) {
    if (!state.isBonded) throw Object.assign(new Error("Not bonded"), { code: "bondLost" });
    const headerSize = packet[0] & 0x20 ? 2 : 1;
    const payload = [...packet.subarray(headerSize)];
    const hasValidLength = packet[headerSize - 1] === payload.length;
    const logEntry = device.logRequest(
      hasValidLength ? getRequestName(channel, payload) : "unknown",
    );
    if (faults.isUnresponsive) return;
    requestQueues[channel].push({ logEntry, payload });
    if (requestQueues[channel].length === 1) processNextRequest(channel);
  }

  function subscribe(channel) {
    // A HERO13 hangs on this subscription unless it is pairing.
    if (channel === "network" && !state.isPairingMode && state.modelId === 65) drop();
    else if (state.isBonded) subscribedChannels.add(channel);
  }

  function close() {
    isOpen = false;
    clearInterval(durationTimerId);
  }

  function drop() {
    if (!isOpen) return;
    close();
    onEvent({ type: "linkDropped" });
    onDrop();
  }

  const link = {
    isOpen: () => isOpen,
    subscribe,
    write,
    close,
    drop,
    sendPackets,
    encodeStatuses,
    registerStatuses,
    registerPresets: () => (hasPresetRegistration = true),
    notifyStatusChanges,
    notifyPresetChange,
  };
  return link;
}
