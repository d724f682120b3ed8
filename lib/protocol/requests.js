import { PbfWriter } from "pbf";
import { encodeUnsigned } from "./bytes";
import { CHANNELS } from "./channels";
import { COMMAND_IDS, KEEP_ALIVE_ID, PAIRING_FEATURE, PRESET_FEATURE, QUERY_IDS } from "./ids";
import { getGroupId } from "./modes";

const KEEP_ALIVE_VALUE = 0x42;
const REGISTER_PRESET_CHANGES = 1;
const PAIRING_STATE_SUCCESS = 0;

/** A request is answered by the next reply with the same `channel` and `id`. */
function createRequest(channel, id, body = []) {
  return { channel, id, payload: Uint8Array.of(id, ...body) };
}

function createCommand(id, parameter) {
  return createRequest(CHANNELS.command, id, parameter && [parameter.length, ...parameter]);
}

export const START_REQUEST = createCommand(COMMAND_IDS.shutter, [1]);
export const STOP_REQUEST = createCommand(COMMAND_IDS.shutter, [0]);
export const SLEEP_REQUEST = createCommand(COMMAND_IDS.sleep);
export const HILIGHT_REQUEST = createCommand(COMMAND_IDS.hilight);
export const HARDWARE_INFO_REQUEST = createCommand(COMMAND_IDS.hardwareInfo);
export const KEEP_ALIVE_REQUEST = createRequest(CHANNELS.settings, KEEP_ALIVE_ID, [
  1,
  KEEP_ALIVE_VALUE,
]);

// GoPro documents a 4-byte group id, but only the 2-byte form is known to work on a camera.
export function createLoadModeRequest(mode) {
  return createCommand(COMMAND_IDS.loadGroup, encodeUnsigned(getGroupId(mode), 2));
}

export function createLoadPresetRequest(presetId) {
  return createCommand(COMMAND_IDS.loadPreset, encodeUnsigned(presetId, 4));
}

export function createGetStatusesRequest(statusIds) {
  return createRequest(CHANNELS.query, QUERY_IDS.getStatuses, statusIds);
}

export function createRegisterStatusesRequest(statusIds) {
  return createRequest(CHANNELS.query, QUERY_IDS.registerStatuses, statusIds);
}

/** Reads the presets and registers for notifications of later edits. */
export function createGetPresetsRequest() {
  const writer = new PbfWriter();
  writer.writeVarintField(1, REGISTER_PRESET_CHANGES);
  const body = [PRESET_FEATURE.request, ...writer.finish()];
  return createRequest(CHANNELS.query, PRESET_FEATURE.id, body);
}

/** Closes the camera's pairing screen. `phoneName` must not be empty. */
export function createFinishPairingRequest(phoneName) {
  const writer = new PbfWriter();
  writer.writeVarintField(1, PAIRING_STATE_SUCCESS);
  writer.writeStringField(2, phoneName);
  const body = [PAIRING_FEATURE.request, ...writer.finish()];
  return createRequest(CHANNELS.network, PAIRING_FEATURE.id, body);
}
