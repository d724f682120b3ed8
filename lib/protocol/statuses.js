import { readLengthValue, readUnsigned } from "./bytes";
import { QUERY_IDS, TLV_SUCCESS } from "./ids";
import { findMode } from "./modes";

// Indexed by the value of status 33. Busy, swapped and -1 say nothing about the card.
const CARD_STATUSES = ["ok", "full", "missing", "error"];

// A registration must fit one packet, which limits this table to 18 entries.
const STATUS_FIELDS = [
  { id: 1, name: "hasBattery", decode: Boolean },
  { id: 6, name: "isOverheating", decode: Boolean },
  { id: 10, name: "isEncoding", decode: Boolean },
  { id: 13, name: "durationSec", decode: Number },
  { id: 33, name: "sdStatus", decode: (value) => CARD_STATUSES[value] ?? "unknown" },
  { id: 34, name: "remainingPhotos", decode: Number },
  { id: 35, name: "remainingVideoSec", decode: Number },
  { id: 70, name: "batteryPercent", decode: (value) => (value <= 100 ? value : null) },
  { id: 85, name: "isTooCold", decode: Boolean },
  { id: 96, name: "mode", decode: findMode },
  { id: 97, name: "presetId", decode: Number },
  { id: 101, name: "isCaptureDelayActive", decode: Boolean },
  { id: 111, name: "isCardSlow", decode: Boolean },
];
const MAX_VALUE_SIZE = 4;

export const ENCODING_STATUS_ID = STATUS_FIELDS.find(({ name }) => name === "isEncoding").id;
export const DURATION_STATUS_ID = STATUS_FIELDS.find(({ name }) => name === "durationSec").id;

/** Every status field, with the value that means "not reported". */
export const UNKNOWN_STATUS = {
  ...Object.fromEntries(STATUS_FIELDS.map(({ name }) => [name, null])),
  sdStatus: "unknown",
};

/** Returns the ids of the statuses that the app uses and `model` supports. */
export function getStatusIds(model) {
  const fields = STATUS_FIELDS.filter(({ name }) => !model.unsupportedStatuses.includes(name));
  return fields.map(({ id }) => id);
}

/**
 * Returns only the fields present in a status reply or notification. A failed, truncated or
 * foreign message has none: setting messages share the channel and reuse the same element ids.
 */
export function parseStatuses(payload) {
  if (!Object.values(QUERY_IDS).includes(payload[0]) || payload[1] !== TLV_SUCCESS) return {};

  const statuses = {};
  let offset = 2;
  while (offset < payload.length) {
    const element = readLengthValue(payload, offset + 1);
    if (!element) return {};
    const statusId = payload[offset];
    const field = STATUS_FIELDS.find(({ id }) => id === statusId);
    if (field && element.value.length > 0 && element.value.length <= MAX_VALUE_SIZE) {
      statuses[field.name] = field.decode(readUnsigned(element.value));
    }
    offset = element.endOffset;
  }
  return statuses;
}
