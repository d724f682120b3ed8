import { findModel, SUPPORTED_MODELS } from "../../lib/protocol/models";
import { getStatusIds, parseStatuses } from "../../lib/protocol/statuses";
import { parseHex } from "../support/hex";

function parseElements(hex) {
  return parseStatuses(parseHex(`93 00 ${hex}`));
}

describe("parseStatuses", () => {
  test.each([
    ["01 01 00", { hasBattery: false }],
    ["06 01 01", { isOverheating: true }],
    ["0A 01 00", { isEncoding: false }],
    ["0A 01 01", { isEncoding: true }],
    ["0D 04 00 00 02 F2", { durationSec: 754 }],
    ["22 04 00 01 00 00", { remainingPhotos: 65536 }],
    ["23 04 00 00 0E 10", { remainingVideoSec: 3600 }],
    ["23 04 FF FF FF FF", { remainingVideoSec: 4294967295 }],
    ["46 01 00", { batteryPercent: 0 }],
    ["46 01 64", { batteryPercent: 100 }],
    ["46 01 FF", { batteryPercent: null }],
    ["55 01 01", { isTooCold: true }],
    ["60 04 00 00 03 E8", { mode: "video" }],
    ["60 04 00 00 03 E9", { mode: "photo" }],
    ["60 04 00 00 03 EA", { mode: "timelapse" }],
    ["60 04 00 00 07 D0", { mode: null }],
    ["61 04 00 00 00 00", { presetId: 0 }],
    ["65 01 01", { isCaptureDelayActive: true }],
    ["6F 01 01", { isCardSlow: true }],
  ])("reads %s as only %j", (hex, expectedStatuses) => {
    expect(parseElements(hex)).toEqual(expectedStatuses);
  });

  test.each([
    ["00", "ok"],
    ["01", "full"],
    ["02", "missing"],
    ["03", "error"],
    ["04", "unknown"],
    ["08", "unknown"],
    ["FF", "unknown"],
  ])("reads primary storage %s as %s", (hex, sdStatus) => {
    expect(parseElements(`21 01 ${hex}`)).toEqual({ sdStatus });
  });

  test.each(["13", "53", "93"])("reads every element of a message with query id %s", (queryId) => {
    const payload = parseHex(`${queryId} 00 0A 01 01 46 01 32`);

    expect(parseStatuses(payload)).toEqual({ isEncoding: true, batteryPercent: 50 });
  });

  test("reads a value by its length byte", () => {
    expect(parseElements("23 02 01 00")).toEqual({ remainingVideoSec: 256 });
  });

  test.each([
    ["an unknown id", "EE 03 0A 01 01"],
    ["an 8-byte value", "36 08 00 00 00 01 00 00 00 00"],
    ["an empty value", "0A 00"],
    ["Busy, which is not Encoding", "08 01 01"],
  ])("skips %s", (_, hex) => {
    expect(parseElements(`${hex} 46 01 32`)).toEqual({ batteryPercent: 50 });
  });

  test.each([
    ["a failed reply", "53 02 0A 01 01"],
    ["a truncated value", "93 00 0D 04 00 01"],
    ["a missing length", "93 00 0A"],
    ["an empty payload", ""],
    ...["12", "52", "92", "32", "A2"].map((id) => [`setting message ${id}`, `${id} 00 0A 01 01`]),
  ])("finds no status in %s", (_, hex) => {
    expect(parseStatuses(parseHex(hex))).toEqual({});
  });
});

describe("getStatusIds", () => {
  test.each(SUPPORTED_MODELS)("fits one registration packet for $name", (model) => {
    expect(getStatusIds(model).length).toBeLessThanOrEqual(18);
  });

  test.each([
    [111, 55],
    [34, 60],
  ])("omits status %i, which model %i lacks", (statusId, modelId) => {
    expect(getStatusIds(findModel(62))).toContain(statusId);
    expect(getStatusIds(findModel(modelId))).not.toContain(statusId);
  });
});
