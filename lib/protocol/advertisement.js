// Company id 0x02F2, little-endian.
const COMPANY_ID_BYTES = [0xf2, 0x02];
const STATUS_INDEX = 3;
const MODEL_ID_INDEX = 4;
const AWAKE_FLAG = 0x01;
const PAIRING_FLAG = 0x04;

/** Returns `{ modelId, isAwake, isPairing }`, or null for absent, foreign or truncated data. */
export function parseAdvertisement(manufacturerData) {
  if (!manufacturerData || manufacturerData.length <= MODEL_ID_INDEX) return null;
  if (COMPANY_ID_BYTES.some((byte, index) => manufacturerData[index] !== byte)) return null;
  const statusFlags = manufacturerData[STATUS_INDEX];
  return {
    modelId: manufacturerData[MODEL_ID_INDEX],
    isAwake: (statusFlags & AWAKE_FLAG) !== 0,
    isPairing: (statusFlags & PAIRING_FLAG) !== 0,
  };
}
