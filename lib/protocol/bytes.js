/** Reads a big-endian unsigned integer of any width. Multiplication avoids 32-bit overflow. */
export function readUnsigned(bytes) {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

/** Returns the `byteCount` big-endian bytes of `value` as an array. */
export function encodeUnsigned(value, byteCount) {
  return Array.from({ length: byteCount }, (_, index) => {
    const shift = 8 * (byteCount - 1 - index);
    return (value >>> shift) & 0xff;
  });
}

/** Reads the length-prefixed value at `offset`. Returns null when `bytes` ends before it does. */
export function readLengthValue(bytes, offset) {
  if (offset >= bytes.length) return null;
  const endOffset = offset + 1 + bytes[offset];
  if (endOffset > bytes.length) return null;
  return { value: bytes.subarray(offset + 1, endOffset), endOffset };
}
