import { encodePackets } from "../../lib/protocol/packets";
import {
  createFinishPairingRequest,
  createGetPresetsRequest,
  createGetStatusesRequest,
  createLoadModeRequest,
  createLoadPresetRequest,
  createRegisterStatusesRequest,
  HARDWARE_INFO_REQUEST,
  HILIGHT_REQUEST,
  KEEP_ALIVE_REQUEST,
  SLEEP_REQUEST,
  START_REQUEST,
  STOP_REQUEST,
} from "../../lib/protocol/requests";
import { formatHex } from "../support/hex";

test.each([
  ["shutter on", "command", "03 01 01 01", START_REQUEST],
  ["shutter off", "command", "03 01 01 00", STOP_REQUEST],
  ["sleep", "command", "01 05", SLEEP_REQUEST],
  ["HiLight", "command", "01 18", HILIGHT_REQUEST],
  ["get hardware info", "command", "01 3C", HARDWARE_INFO_REQUEST],
  ["load Video", "command", "04 3E 02 03 E8", createLoadModeRequest("video")],
  ["load Photo", "command", "04 3E 02 03 E9", createLoadModeRequest("photo")],
  ["load Time Lapse", "command", "04 3E 02 03 EA", createLoadModeRequest("timelapse")],
  ["load preset 0", "command", "06 40 04 00 00 00 00", createLoadPresetRequest(0)],
  ["load preset 131073", "command", "06 40 04 00 02 00 01", createLoadPresetRequest(131073)],
  ["keep-alive", "settings", "03 5B 01 42", KEEP_ALIVE_REQUEST],
  ["get statuses", "query", "03 13 0A 46", createGetStatusesRequest([10, 70])],
  ["register statuses", "query", "03 53 0A 46", createRegisterStatusesRequest([10, 70])],
  ["get and register presets", "query", "04 F5 72 08 01", createGetPresetsRequest()],
  ["set pairing state", "network", "08 03 01 08 00 12 02 48 69", createFinishPairingRequest("Hi")],
])("%s is written to the %s channel as %s", (_, channel, expectedHex, request) => {
  expect(request.channel).toBe(channel);
  expect(encodePackets(request.payload).map(formatHex)).toEqual([expectedHex]);
});
