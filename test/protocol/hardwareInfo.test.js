import { parseHardwareInfo } from "../../lib/protocol/hardwareInfo";
import { parseHex } from "../support/hex";

// Model id 62, name "H", deprecated "x", firmware "1.2", serial number, SSID and MAC address.
const FIELDS = "04 00 00 00 3E 01 48 01 78 03 31 2E 32 01 53 01 57 01 4D";

test.each([
  ["no trailing bytes", ""],
  ["trailing bytes that are not fields", "FF FF FF"],
])("reads only the model and firmware from a reply with %s", (_, trailer) => {
  expect(parseHardwareInfo(parseHex(`3C 00 ${FIELDS} ${trailer}`))).toEqual({
    modelId: 62,
    modelName: "H",
    firmware: "1.2",
  });
});

test.each([
  ["an error result", `3C 01 ${FIELDS}`],
  ["another command's reply", `01 00 ${FIELDS}`],
  ["a reply without fields", "3C 00"],
  ["a truncated firmware field", "3C 00 04 00 00 00 3E 01 48 01 78 03 31"],
])("returns null for %s", (_, hex) => {
  expect(parseHardwareInfo(parseHex(hex))).toBeNull();
});
