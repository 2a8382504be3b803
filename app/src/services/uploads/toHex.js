/** A digest's ArrayBuffer as text. */
export const toHex = (digest) =>
  Array.from(new Uint8Array(digest), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
