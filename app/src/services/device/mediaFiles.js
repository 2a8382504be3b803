// One account's photos and recordings, in the documents folder, which the system never empties.
import { newId } from "@acquisition-crm/core";
import { CryptoDigestAlgorithm, digest } from "expo-crypto";
import { File } from "expo-file-system";
import * as FileSystem from "expo-file-system/legacy";
import { toHex } from "../uploads/toHex";
import { encodeJpegs } from "./photoEncoder";

export const removeFile = (uri) =>
  FileSystem.deleteAsync(uri, { idempotent: true });

export const readFile = (uri) => new File(uri).bytes();

/** Lends `work` a place in the cache, and removes whatever is left there. */
export async function withScratchFile(work) {
  const uri = `${FileSystem.cacheDirectory}${newId()}`;
  try {
    return await work(uri);
  } finally {
    await removeFile(uri);
  }
}

async function takeFile(uri) {
  const bytes = await readFile(uri);
  await removeFile(uri);
  return bytes;
}

export function openMediaFiles(folder) {
  const uriOf = (name) =>
    `${FileSystem.documentDirectory}media/${folder}/${name}`;

  // A rename, so the file is either whole under its name or not there.
  async function keep(from, name) {
    const [viewingId] = name.split("/");
    await FileSystem.makeDirectoryAsync(uriOf(viewingId), {
      intermediates: true,
    });
    await FileSystem.moveAsync({ from, to: uriOf(name) });
  }

  async function namesIn(viewingId) {
    const names = await FileSystem.readDirectoryAsync(uriOf(viewingId));
    return names.map((name) => `${viewingId}/${name}`);
  }

  return {
    keep,
    uriOf: async (name) => uriOf(name),
    read: (name) => readFile(uriOf(name)),
    remove: (name) => removeFile(uriOf(name)),
    removeAll: () => removeFile(uriOf("")),

    write: (name, bytes) =>
      withScratchFile((uri) => {
        new File(uri).write(bytes);
        return keep(uri, name);
      }),

    async size(name) {
      const { exists, size } = await FileSystem.getInfoAsync(uriOf(name));
      return exists ? size : null;
    },

    async list() {
      await FileSystem.makeDirectoryAsync(uriOf(""), { intermediates: true });
      const viewingIds = await FileSystem.readDirectoryAsync(uriOf(""));
      return (await Promise.all(viewingIds.map(namesIn))).flat();
    },

    sha256: async (bytes) =>
      toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),

    async toJpegs(name, sizes) {
      const uris = await encodeJpegs(uriOf(name), sizes);
      return uris && Promise.all(uris.map(takeFile));
    },
  };
}
