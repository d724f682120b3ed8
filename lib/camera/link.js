import { CHANNELS } from "../protocol/channels";
import { parseHardwareInfo } from "../protocol/hardwareInfo";
import { classifyMessage } from "../protocol/messages";
import { createPacketAssembler, encodePackets } from "../protocol/packets";
import { HARDWARE_INFO_REQUEST } from "../protocol/requests";
import { parseStatuses } from "../protocol/statuses";
import { createRequestMatcher } from "./requestMatcher";
import { createTimer } from "./timer";
import { READINESS_POLL_INTERVAL_MS } from "./timing";

/**
 * Opens one Bluetooth connection to a camera. Reassembly buffers and pending requests belong to
 * the link, so nothing from a closed link can reach a later one.
 *
 * `onReady(hardwareInfo)` is called once the camera has booted. `onClose(errorCode)` is called
 * exactly once, whatever ends the link, and no handler is called after it.
 */
export function openLink({
  transport,
  deviceId,
  shouldBond = false,
  onReady,
  onClose,
  onStatuses,
  onPresetsChanged,
}) {
  const matcher = createRequestMatcher({ writeRequest, onStall: close });
  const subscribedChannels = new Set();
  const pollTimer = createTimer();
  let lastMessageAt = null;
  let isOpen = true;
  let isReady = false;

  function close(error) {
    if (!isOpen) return;
    isOpen = false;
    pollTimer.stop();
    matcher.close();
    transport.disconnect();
    onClose(error?.code ?? null);
  }

  // Subscribing on first use keeps the channels that the shutter does not need off its path.
  function subscribeOnce(channel) {
    if (subscribedChannels.has(channel)) return;
    subscribedChannels.add(channel);
    const assembler = createPacketAssembler();
    transport.onNotify(channel, (packet) => {
      const payload = assembler.appendPacket(packet);
      if (payload && isOpen) handleMessage(channel, payload);
    });
  }

  function writeRequest({ channel, payload }) {
    subscribeOnce(channel);
    return Promise.all(
      encodePackets(payload).map((packet) => transport.send(channel, packet).catch(close)),
    );
  }

  function handleMessage(channel, payload) {
    lastMessageAt = Date.now();
    if (!isReady && channel === CHANNELS.command) {
      handleReadinessReply(payload);
      return;
    }

    // Status replies are applied here, not where they are awaited, to keep them in wire order
    // with the notifications.
    const statuses = channel === CHANNELS.query ? parseStatuses(payload) : {};
    if (Object.keys(statuses).length > 0) onStatuses?.(statuses);

    const message = classifyMessage(channel, payload);
    if (message?.type === "reply") matcher.handleReply({ ...message, channel, payload });
    if (message?.type === "presetNotification") onPresetsChanged?.();
  }

  // A booting camera rejects or ignores the request. The interval starts after the write has
  // completed, so polls cannot pile up in front of the shutter write.
  async function pollReadiness() {
    await writeRequest(HARDWARE_INFO_REQUEST);
    if (isOpen && !isReady) pollTimer.start(pollReadiness, READINESS_POLL_INTERVAL_MS);
  }

  function handleReadinessReply(payload) {
    const hardwareInfo = parseHardwareInfo(payload);
    if (!hardwareInfo) return;
    isReady = true;
    pollTimer.stop();
    onReady(hardwareInfo);
  }

  transport
    .connect(deviceId, { shouldBond, onDisconnect: close })
    .then(() => isOpen && pollReadiness(), close);

  return {
    sendRequest: matcher.sendRequest,
    close,
    isOpen: () => isOpen,
    getLastMessageAt: () => lastMessageAt,
  };
}
