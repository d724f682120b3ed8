/** Converts "02 01 00" to its bytes. */
export function parseHex(text) {
  return Uint8Array.from(text.match(/\w\w/g) ?? [], (pair) => parseInt(pair, 16));
}

/** Converts bytes to "02 01 00", in upper case. */
export function formatHex(bytes) {
  return [...bytes].map((byte) => byte.toString(16).toUpperCase().padStart(2, "0")).join(" ");
}
