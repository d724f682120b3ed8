import { PbfWriter } from "pbf";
import { GROUP_IDS } from "./models";

const CARD_VALUES = { ok: 0, full: 1, missing: 2, error: 3, unknown: 0xff };

function encodeUint32(value) {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeText(text) {
  return [...new TextEncoder().encode(text)];
}

/** Returns the value bytes of every status, keyed by status id. */
export function encodeStatusValues(state) {
  const isVideo = state.captureStartedAt !== null && state.groupId !== GROUP_IDS.photo;
  const durationSec = isVideo ? Math.floor((Date.now() - state.captureStartedAt) / 1000) : 0;
  const hasSpace = state.card === "ok" || state.card === "unknown";
  return {
    1: [Number(state.batteryPercent !== null)],
    6: [Number(state.isOverheating)],
    10: [Number(state.captureStartedAt !== null || state.isSaving)],
    13: encodeUint32(durationSec),
    33: [CARD_VALUES[state.card]],
    34: encodeUint32(hasSpace ? state.remainingPhotos : 0),
    35: encodeUint32(hasSpace ? Math.max(0, state.remainingVideoSec - durationSec) : 0),
    70: [state.batteryPercent ?? 0],
    85: [Number(state.isTooCold)],
    96: encodeUint32(state.groupId),
    97: encodeUint32(state.presetId),
    101: [Number(state.isCountingDown)],
    111: [Number(state.isCardSlow)],
  };
}

export function encodeHardwareInfo(state, model) {
  const texts = [
    model.name,
    "0x05",
    state.firmware,
    "C0000000000000",
    "GP00000000",
    "0".repeat(12),
  ];
  const fields = [encodeUint32(state.modelId), ...texts.map(encodeText)];
  const trailer = new Array(model.hardwareInfoTrailerSize).fill(1);
  return [...fields.flatMap((field) => [field.length, ...field]), ...trailer];
}

function writeSetting([settingId, value], writer) {
  writer.writeVarintField(1, settingId);
  writer.writeVarintField(2, value);
  writer.writeBooleanField(3, true);
}

function writePreset(preset, writer) {
  writer.writeVarintField(1, preset.id);
  writer.writeVarintField(3, preset.titleId);
  preset.settings.forEach((setting) => writer.writeMessage(7, writeSetting, setting));
  if (preset.customName) writer.writeStringField(10, preset.customName);
}

function writeGroup({ groupId, presets }, writer) {
  writer.writeVarintField(1, groupId);
  presets.forEach((preset) => writer.writeMessage(2, writePreset, preset));
}

export function encodePresetStatus(state, model) {
  const writer = new PbfWriter();
  for (const groupId of model.groupIds) {
    const presets = state.presets.filter((preset) => preset.groupId === groupId);
    writer.writeMessage(1, writeGroup, { groupId, presets });
  }
  return [...writer.finish()];
}

export function encodeAdvertisement(state) {
  const isAwake = state.power === "on" || Date.now() < state.shutdownEndsAt;
  const flags = (isAwake ? 0x01 : 0) | (state.isPairingMode ? 0x04 : 0);
  return Uint8Array.of(0xf2, 0x02, 2, flags, state.modelId, 0x23, 0, 0, 0, 0, 0, 0, 0, 0x0f);
}

export function splitPayload(payload, packetSize) {
  const { length } = payload;
  let header = [0x40, length >> 8, length & 0xff];
  if (length < 8192) header = [0x20 | (length >> 8), length & 0xff];
  if (length < 32) header = [length];

  const packets = [];
  let offset = 0;
  while (offset < length) {
    const body = payload.slice(offset, offset + packetSize - header.length);
    packets.push(Uint8Array.of(...header, ...body));
    offset += body.length;
    header = [0x80 | ((packets.length - 1) & 0x0f)];
  }
  return packets;
}
