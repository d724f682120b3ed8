import { PRESET_FEATURE } from "./ids";
import { findMode } from "./modes";
import { formatCaption } from "./presetCaptions";
import { formatPresetName } from "./presetNames";
import { decodeProtobuf } from "./protobuf";

function readSettingField(fieldNumber, setting, reader) {
  if (fieldNumber === 1) setting.id = reader.readVarint(true);
  if (fieldNumber === 2) setting.value = reader.readVarint(true);
  if (fieldNumber === 3) setting.isCaption = reader.readBoolean();
}

function readPresetField(fieldNumber, preset, reader) {
  if (fieldNumber === 1) preset.id = reader.readVarint(true);
  if (fieldNumber === 3) preset.titleId = reader.readVarint(true);
  if (fieldNumber === 4) preset.titleNumber = reader.readVarint(true);
  if (fieldNumber === 7) preset.settings.push(reader.readMessage(readSettingField, {}));
  if (fieldNumber === 10) preset.customName = reader.readString();
  if (fieldNumber === 11) preset.isVisible = reader.readBoolean();
}

function readGroupField(fieldNumber, group, reader) {
  if (fieldNumber === 1) group.id = reader.readVarint(true);
  if (fieldNumber === 2) {
    group.presets.push(reader.readMessage(readPresetField, { settings: [], isVisible: true }));
  }
}

function readStatusField(fieldNumber, groups, reader) {
  if (fieldNumber === 1) groups.push(reader.readMessage(readGroupField, { presets: [] }));
}

function listGroupPresets(group) {
  const mode = findMode(group.id);
  if (!mode) return [];
  return group.presets
    .filter((preset) => preset.isVisible && preset.id !== undefined)
    .map((preset) => ({
      id: preset.id,
      name: formatPresetName(preset),
      mode,
      caption: formatCaption(preset.settings),
    }));
}

/** Returns `[{ id, name, mode, caption }]` in camera order, or null for any other payload. */
export function parsePresets(payload) {
  const [featureId, actionId] = payload;
  if (featureId !== PRESET_FEATURE.id) return null;
  if (actionId !== PRESET_FEATURE.reply && actionId !== PRESET_FEATURE.notification) return null;
  return decodeProtobuf(payload, readStatusField, [])?.flatMap(listGroupPresets) ?? null;
}
