import { createTransportError } from "./bleErrors";
import { createBleLink } from "./bleLink";
import { createBleScanner } from "./bleScanner";

// The default ATT MTU of 23 bytes, less the 3-byte ATT header.
const MAX_PACKET_LENGTH = 20;

/** The `CameraTransport` on react-native-ble-plx. It holds at most one link. */
export function createBleTransport(getManager) {
  const { scan } = createBleScanner(getManager);
  let link = null;
  // Resolves when every earlier link has been released natively.
  let releasePromise = Promise.resolve();

  /** Ends the link or cancels a pending connect. Never rejects. */
  function disconnect() {
    if (link) {
      const linkRelease = link.close();
      link = null;
      releasePromise = releasePromise.then(() => linkRelease);
    }
    return releasePromise;
  }

  /**
   * Rejects with `code` "bondLost", "pairingFailed", "cancelled" or "failed". After it resolves,
   * `onDisconnect(error)` is called at most once, and never after `disconnect`.
   */
  function connect(deviceId, options = {}) {
    const previousRelease = disconnect();
    link = createBleLink(getManager(), deviceId, options);
    return link.open(previousRelease);
  }

  /** The subscription ends with the link. */
  function onNotify(channel, listener) {
    if (link?.isOpen()) {
      link.monitorChannel(channel, listener);
    }
  }

  /** Issues the native write before it returns, so that call order is write order. */
  async function send(channel, packet) {
    if (packet.length > MAX_PACKET_LENGTH) {
      const message = `Packet for ${channel} has ${packet.length} bytes; the limit is ${MAX_PACKET_LENGTH}`;
      throw createTransportError("failed", message);
    }
    if (!link?.isOpen()) {
      throw createTransportError("failed", `Write to ${channel} failed: no link is open`);
    }
    await link.writePacket(channel, packet);
  }

  return { scan, connect, onNotify, send, disconnect };
}
