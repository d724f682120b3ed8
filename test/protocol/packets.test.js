import { createPacketAssembler, encodePackets } from "../../lib/protocol/packets";
import { formatHex, parseHex } from "../support/hex";

/** Returns every payload that the packets complete, in hexadecimal. */
function assemble(...hexPackets) {
  const { appendPacket } = createPacketAssembler();
  return hexPackets
    .map((hex) => appendPacket(parseHex(hex)))
    .filter(Boolean)
    .map(formatHex);
}

function createPayload(length) {
  return Uint8Array.from({ length }, (_, index) => index);
}

describe("createPacketAssembler", () => {
  test.each([
    ["5-bit", "02 AA BB"],
    ["13-bit", "20 02 AA BB"],
    ["16-bit", "40 00 02 AA BB"],
  ])("reads a %s length header", (_, hex) => {
    expect(assemble(hex)).toEqual(["AA BB"]);
  });

  test("returns null while a message is incomplete", () => {
    expect(createPacketAssembler().appendPacket(parseHex("03 AA BB"))).toBeNull();
  });

  test.each([
    ["counting", "80 BB", "81 CC"],
    ["constant", "80 BB", "80 CC"],
  ])("completes a message by length with a %s counter", (_, ...continuations) => {
    expect(assemble("03 AA", ...continuations)).toEqual(["AA BB CC"]);
  });

  test.each([
    ["21 2C", 300],
    ["40 20 00", 8192],
  ])("accepts one packet with the header %s and %i bytes", (header, length) => {
    const payload = formatHex(createPayload(length));

    expect(assemble(`${header} ${payload}`)).toEqual([payload]);
  });

  test("discards an incomplete message at the next start packet", () => {
    expect(assemble("03 AA", "02 BB", "80 CC")).toEqual(["BB CC"]);
  });

  test.each([
    ["a continuation without a start", ["80 AA"]],
    ["an empty packet", [""]],
    ["a zero length", ["00"]],
    ["a truncated header", ["20"]],
    ["the reserved header type", ["60 00 00 01 AA"]],
    ["more bytes than the length", ["02 AA", "80 BB CC"]],
  ])("drops %s and reads the next message", (_, packets) => {
    expect(assemble(...packets, "01 EE")).toEqual(["EE"]);
  });
});

describe("encodePackets", () => {
  test.each([
    [19, [20]],
    [20, [20, 2]],
    [32, [20, 15]],
    [38, [20, 20, 2]],
  ])("splits %i bytes into packets of sizes %j", (length, expectedSizes) => {
    expect(encodePackets(createPayload(length)).map((packet) => packet.length)).toEqual(
      expectedSizes,
    );
  });

  test.each([
    [31, "1F 00"],
    [32, "20 20"],
    [300, "21 2C"],
  ])("begins a payload of %i bytes with %s", (length, expectedHex) => {
    const [packet] = encodePackets(createPayload(length));

    expect(formatHex(packet.subarray(0, 2))).toBe(expectedHex);
  });

  test("wraps the continuation counter after 8F", () => {
    const headers = encodePackets(createPayload(400)).map(([header]) => header);

    expect(formatHex(headers.slice(15, 19))).toBe("8E 8F 80 81");
  });

  test("is reversed by the assembler", () => {
    const payload = createPayload(400);

    expect(assemble(...encodePackets(payload).map(formatHex))).toEqual([formatHex(payload)]);
  });

  test("refuses a payload that needs the camera-only 16-bit header", () => {
    expect(() => encodePackets(createPayload(8192))).toThrow(RangeError);
  });
});
