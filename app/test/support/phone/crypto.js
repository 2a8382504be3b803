import { createHash } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export async function digest(algorithm, data) {
  if (!ArrayBuffer.isView(data)) throw new Error("Expected a typed array");
  return new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
}
