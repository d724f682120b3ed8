import { CHANNELS } from "./channels";
import { PAIRING_FEATURE, PRESET_FEATURE, QUERY_IDS, TLV_SUCCESS } from "./ids";
import { decodeProtobuf } from "./protobuf";

const PROTOBUF_SUCCESS = 1;
const TLV_INVALID_PARAMETER = 2;

function createReply(id, isSuccess) {
  return { type: "reply", id, isSuccess };
}

function readResultField(fieldNumber, response, reader) {
  if (fieldNumber === 1) response.result = reader.readVarint();
}

function classifyPairingMessage(payload) {
  const [featureId, actionId] = payload;
  if (featureId !== PAIRING_FEATURE.id || actionId !== PAIRING_FEATURE.reply) return null;
  const response = decodeProtobuf(payload, readResultField, {});
  return response && createReply(featureId, response.result === PROTOBUF_SUCCESS);
}

function classifyPresetMessage([featureId, actionId]) {
  if (actionId === PRESET_FEATURE.reply) return createReply(featureId, true);
  if (actionId === PRESET_FEATURE.notification) return { type: "presetNotification" };
  // A camera without this query answers in TLV form, with a result in place of the action id.
  if (actionId === TLV_INVALID_PARAMETER) return createReply(featureId, false);
  return null;
}

/**
 * Identifies a reassembled message as `{ type: "reply", id, isSuccess }` or
 * `{ type: "presetNotification" }`. Returns null for any other message.
 */
export function classifyMessage(channel, payload) {
  if (payload.length < 2) return null;
  const [id, result] = payload;
  if (channel === CHANNELS.network) return classifyPairingMessage(payload);
  if (channel === CHANNELS.query && id === PRESET_FEATURE.id) return classifyPresetMessage(payload);
  if (channel === CHANNELS.query && id === QUERY_IDS.statusNotification) return null;
  return createReply(id, result === TLV_SUCCESS);
}
