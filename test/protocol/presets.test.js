import { formatCaption } from "../../lib/protocol/presetCaptions";
import { formatPresetName } from "../../lib/protocol/presetNames";
import { parsePresets } from "../../lib/protocol/presets";
import { formatHex, parseHex } from "../support/hex";

// Field 1 of a group, as varints of 1000, 1001, 1002 and 2000.
const VIDEO = "08 E8 07";
const PHOTO = "08 E9 07";
const TIME_LAPSE = "08 EA 07";
const GENERAL = "08 D0 0F";

function encodeField(tag, hex) {
  return `${tag} ${formatHex([parseHex(hex).length])} ${hex}`;
}

function encodeGroup(groupId, ...presets) {
  return encodeField("0A", [groupId, ...presets.map((hex) => encodeField("12", hex))].join(" "));
}

function parseGroups(...groups) {
  return parsePresets(parseHex(`F5 F2 ${groups.join(" ")}`));
}

describe("parsePresets", () => {
  test("reads the id, name, mode and caption", () => {
    const resolution4k = encodeField("3A", "08 02 10 01 18 01");

    expect(parseGroups(encodeGroup(VIDEO, `08 00 18 01 ${resolution4k}`))).toEqual([
      { id: 0, name: "Standard", mode: "video", caption: "4K" },
    ]);
  });

  test("keeps the camera's order across groups", () => {
    const presets = parseGroups(
      encodeGroup(TIME_LAPSE, "08 80 80 08"),
      encodeGroup(PHOTO, "08 81 80 04", "08 80 80 04"),
    );

    expect(presets).toMatchObject([
      { id: 131072, mode: "timelapse" },
      { id: 65537, mode: "photo" },
      { id: 65536, mode: "photo" },
    ]);
  });

  test.each([
    ["a UTF-8 custom name", "18 5E 52 04 C3 85 72 65", "Åre"],
    ["a title number", "18 12 20 02", "Custom 2"],
    ["a title among unknown fields", "78 05 82 01 01 FF 18 14", "Bike"],
  ])("reads %s", (_, fields, name) => {
    expect(parseGroups(encodeGroup(VIDEO, `08 01 ${fields}`))).toMatchObject([{ name }]);
  });

  test.each([
    ["a hidden preset", encodeGroup(VIDEO, "08 01 58 00")],
    ["a preset without an id", encodeGroup(VIDEO, "18 01")],
    ["a group that is not a mode", encodeGroup(GENERAL, "08 01")],
  ])("omits %s", (_, group) => {
    expect(parseGroups(group)).toEqual([]);
  });

  test("reads a notification like a reply", () => {
    expect(parsePresets(parseHex(`F5 F3 ${encodeGroup(VIDEO, "08 01")}`))).toHaveLength(1);
  });

  test.each([
    ["an unsupported query", "F5 02"],
    ["another feature", "F1 F2"],
    ["a truncated group", "F5 F2 0A 09 08 E8 07"],
    ["an unknown wire type", "F5 F2 17"],
  ])("returns null for %s", (_, hex) => {
    expect(parsePresets(parseHex(hex))).toBeNull();
  });
});

describe("formatPresetName", () => {
  test.each([
    [{ titleId: 0 }, "Activity"],
    [{ titleId: 41 }, "Helmet"],
    [{ titleId: 66 }, "Stationary 3"],
    [{ titleId: 106 }, "Burst Slo-Mo"],
    [{ titleId: 143 }, "SuperView"],
    [{ titleId: 18, titleNumber: 0 }, "Custom"],
    [{ titleId: 22, customName: "Unused" }, "Indoor"],
    [{ titleId: 94 }, "Preset"],
    [{ titleId: 12 }, "Preset"],
  ])("names %j as %j", (preset, expectedName) => {
    expect(formatPresetName(preset)).toBe(expectedName);
  });
});

describe("formatCaption", () => {
  const createSetting = (id, value) => ({ id, value, isCaption: true });

  test.each([
    [2, 100, "5.3K"],
    [3, 0, "240"],
    [234, 10, "24"],
    [5, 11, "3 s"],
    [108, 5, "21:9"],
    [192, 0, "4:3"],
    [232, 3, "8:7"],
    [233, 4, "9:16"],
    [121, 10, "Linear + Horizon Lock"],
    [229, 10, "Linear + Horizon Lock"],
    [122, 10, "Linear"],
    [123, 19, "Narrow"],
    [125, 1, "Raw"],
  ])("labels setting %i with value %i as %j", (id, value, expectedCaption) => {
    expect(formatCaption([createSetting(id, value)])).toBe(expectedCaption);
  });

  test("joins the labels in wire order", () => {
    const settings = [createSetting(232, 1), createSetting(2, 9), createSetting(234, 5)];

    expect(formatCaption(settings)).toBe("16:9 · 1080 · 60");
  });

  test.each([
    ["an unknown id", createSetting(111, 1)],
    ["an unknown value", createSetting(2, 99)],
    ["a setting that is not a caption", { id: 2, value: 1 }],
  ])("omits %s", (_, setting) => {
    expect(formatCaption([setting, createSetting(3, 8)])).toBe("30");
  });
});
