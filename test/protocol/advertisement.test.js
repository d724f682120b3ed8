import { parseAdvertisement } from "../../lib/protocol/advertisement";
import { parseHex } from "../support/hex";

function createManufacturerData({ schema = "02", flags }) {
  return parseHex(`F2 02 ${schema} ${flags} 3E 00 00 00 00 00 00 00 00 00`);
}

test.each([
  ["00", false, false],
  ["01", true, false],
  ["05", true, true],
  ["1A", false, false],
])("status flags %s mean isAwake = %s and isPairing = %s", (flags, isAwake, isPairing) => {
  expect(parseAdvertisement(createManufacturerData({ flags }))).toMatchObject({
    isAwake,
    isPairing,
  });
});

test.each(["02", "03"])("reads the model id from schema %s", (schema) => {
  expect(parseAdvertisement(createManufacturerData({ schema, flags: "01" })).modelId).toBe(62);
});

test.each([
  ["absent data", null],
  ["another company's data", parseHex("4C 00 02 01 3E 00")],
  ["data that ends before the model id", parseHex("F2 02 02 01")],
])("returns null for %s", (_, manufacturerData) => {
  expect(parseAdvertisement(manufacturerData)).toBeNull();
});
