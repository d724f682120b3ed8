import { readLengthValue, readUnsigned } from "./bytes";
import { COMMAND_IDS, TLV_SUCCESS } from "./ids";

// Model id, model name, a deprecated field and firmware. The serial number and the Wi-Fi details
// that follow are never read.
const FIELD_COUNT = 4;

/** Returns `{ modelId, modelName, firmware }`, or null for a not-ready or malformed reply. */
export function parseHardwareInfo(payload) {
  if (payload[0] !== COMMAND_IDS.hardwareInfo || payload[1] !== TLV_SUCCESS) return null;

  const values = [];
  let offset = 2;
  while (values.length < FIELD_COUNT) {
    const field = readLengthValue(payload, offset);
    if (!field) return null;
    values.push(field.value);
    offset = field.endOffset;
  }

  const [modelId, modelName, , firmware] = values;
  const decoder = new TextDecoder();
  return {
    modelId: readUnsigned(modelId),
    modelName: decoder.decode(modelName),
    firmware: decoder.decode(firmware),
  };
}
