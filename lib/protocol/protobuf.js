import { PbfReader } from "pbf";

const HEADER_SIZE = 2;

/**
 * Decodes the message that follows the feature id and action id, passing each field to
 * `readField(fieldNumber, result, reader)`. Returns `result`, or null for a malformed message.
 */
export function decodeProtobuf(payload, readField, result) {
  const reader = new PbfReader(payload.subarray(HEADER_SIZE));
  try {
    reader.readFields(readField, result);
  } catch {
    // pbf throws on an unknown wire type or an unterminated varint.
    return null;
  }
  return reader.pos === reader.length ? result : null;
}
