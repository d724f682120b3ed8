import { classifyMessage } from "../../lib/protocol/messages";
import { parseHex } from "../support/hex";

test.each([
  ["command", "01 00", 0x01, true],
  ["command", "01 01", 0x01, false],
  ["command", "05 02", 0x05, false],
  ["settings", "5B 00", 0x5b, true],
  ["settings", "03 00", 0x03, true],
  ["query", "53 00 0A 01 01", 0x53, true],
  ["query", "53 02", 0x53, false],
  ["query", "F5 F2", 0xf5, true],
  ["query", "F5 02", 0xf5, false],
  ["network", "03 81 08 01", 0x03, true],
  ["network", "03 81 08 00", 0x03, false],
  ["network", "03 81 08 03", 0x03, false],
])(
  "on the %s channel, %s answers request %i with isSuccess = %s",
  (channel, hex, id, isSuccess) => {
    expect(classifyMessage(channel, parseHex(hex))).toEqual({ type: "reply", id, isSuccess });
  },
);

test("F5 F3 is a preset notification", () => {
  expect(classifyMessage("query", parseHex("F5 F3"))).toEqual({ type: "presetNotification" });
});

test.each([
  ["a status notification", "query", "93 00 0A 01 01"],
  ["an unsolicited protobuf message", "query", "F5 FF 08 01"],
  ["another network feature", "network", "02 81 08 01"],
  ["a truncated pairing reply", "network", "03 81 08"],
  ["a message without a result", "command", "01"],
])("%s answers no request", (_, channel, hex) => {
  expect(classifyMessage(channel, parseHex(hex))).toBeNull();
});
