import { encodeUnsigned, readUnsigned } from "./bytes";

const MAX_PACKET_SIZE = 20;
const MAX_5_BIT_LENGTH = 0x1f;
const MAX_13_BIT_LENGTH = 0x1fff;
const HEADER_13_BIT_FLAG = 0x2000;
const CONTINUATION_FLAG = 0x80;
const CONTINUATION_COUNTER_MASK = 0x0f;

// Indexed by bits 6 and 5 of the first byte. The fourth value is reserved.
const START_HEADERS = [
  { size: 1, lengthMask: MAX_5_BIT_LENGTH },
  { size: 2, lengthMask: MAX_13_BIT_LENGTH },
  { size: 3, lengthMask: 0xffff },
];

/** Splits a payload into packets of at most 20 bytes, headers included. */
export function encodePackets(payload) {
  if (payload.length > MAX_13_BIT_LENGTH) {
    throw new RangeError(`Payload length ${payload.length} exceeds ${MAX_13_BIT_LENGTH} bytes`);
  }
  const startHeader =
    payload.length <= MAX_5_BIT_LENGTH
      ? [payload.length]
      : encodeUnsigned(HEADER_13_BIT_FLAG | payload.length, 2);

  let offset = MAX_PACKET_SIZE - startHeader.length;
  const packets = [Uint8Array.of(...startHeader, ...payload.subarray(0, offset))];
  while (offset < payload.length) {
    const counter = (packets.length - 1) & CONTINUATION_COUNTER_MASK;
    const body = payload.subarray(offset, offset + MAX_PACKET_SIZE - 1);
    packets.push(Uint8Array.of(CONTINUATION_FLAG | counter, ...body));
    offset += body.length;
  }
  return packets;
}

/**
 * Reassembles the messages of one notify characteristic. A message is complete by its length:
 * senders disagree about the continuation counter.
 */
export function createPacketAssembler() {
  let message = null;

  function startMessage(packet) {
    message = null;
    const header = START_HEADERS[packet[0] >> 5];
    if (!header || packet.length < header.size) return null;
    const length = readUnsigned(packet.subarray(0, header.size)) & header.lengthMask;
    if (length === 0) return null;
    message = { payload: new Uint8Array(length), receivedLength: 0 };
    return appendBody(packet.subarray(header.size));
  }

  function appendBody(body) {
    if (!message) return null;
    const { payload, receivedLength } = message;
    if (receivedLength + body.length > payload.length) {
      message = null;
      return null;
    }
    payload.set(body, receivedLength);
    message.receivedLength += body.length;
    if (message.receivedLength < payload.length) return null;
    message = null;
    return payload;
  }

  /** Returns the payload that `packet` completes, or null. A malformed message is dropped. */
  function appendPacket(packet) {
    if (packet.length === 0) return null;
    return packet[0] & CONTINUATION_FLAG ? appendBody(packet.subarray(1)) : startMessage(packet);
  }

  return { appendPacket };
}
