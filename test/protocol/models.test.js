import { findModel, getFirmwareVersion, isFirmwareOutdated } from "../../lib/protocol/models";

test.each([
  [55, "HERO9 Black", "01.70.00"],
  [57, "HERO10 Black", "01.10.00"],
  [58, "HERO11 Black", "01.10.00"],
  [60, "HERO11 Black Mini", "01.10.00"],
  [62, "HERO12 Black", "01.10.00"],
  [64, "MAX 2", "01.10.00"],
  [65, "HERO13 Black", "01.10.00"],
])("model %i is the %s, from firmware %s", (modelId, name, minimumFirmware) => {
  expect(findModel(modelId)).toMatchObject({ name, minimumFirmware });
});

test.each([0, 69, 70, 71])("model %i is not supported", (modelId) => {
  expect(findModel(modelId)).toBeNull();
});

test("the firmware version follows the product prefix", () => {
  expect(getFirmwareVersion("H23.01.02.32.00")).toBe("02.32.00");
});

test.each([
  ["HD9.01.01.69.99", true],
  ["HD9.01.01.70.00", false],
  ["HD9.01.02.00.00", false],
  ["", false],
])("HERO9 firmware %j is outdated: %s", (firmware, isOutdated) => {
  expect(isFirmwareOutdated(findModel(55), firmware)).toBe(isOutdated);
});
