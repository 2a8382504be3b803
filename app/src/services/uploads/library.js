// Files for the screens: this device's own, or the server's, downloaded once and kept.
import pLimit from "p-limit";
import { fullName, thumbnailName } from "./names.js";
import { THUMBNAIL } from "./prepare.js";

const THUMBNAILS_AT_A_TIME = 3;

export function createLibrary(parts) {
  const { table, files, client, fileTransport, clock } = parts;
  const closing = new AbortController();
  const downloads = new Map();
  const fetching = pLimit(THUMBNAILS_AT_A_TIME);
  const decoding = pLimit(1);

  // A folder that is being wiped must get no new files.
  const write = (name, bytes) =>
    closing.signal.aborted ? undefined : files.write(name, bytes);

  function download({ id }, name) {
    const options = { fileTransport, clock, signal: closing.signal };
    if (!downloads.has(id)) {
      const saved = client
        .download(id, options)
        .then((bytes) => write(name, bytes))
        .finally(() => downloads.delete(id));
      downloads.set(id, saved);
    }
    return downloads.get(id);
  }

  async function nameOfFile(media) {
    const row = await table.get(media.id);
    const downloaded = fullName(media);
    for (const name of [row?.localUri, row?.capturedUri, downloaded])
      if (name && (await files.size(name))) return name;

    if (!media.remoteKey) {
      throw new Error(
        row
          ? "The file is missing from this phone."
          : "Not uploaded yet from the device that took it.",
      );
    }
    await download(media, downloaded);
    return downloaded;
  }

  async function makeThumbnail(media) {
    const source = await nameOfFile(media);
    const jpegs = await decoding(() => files.toJpegs(source, [THUMBNAIL]));
    if (!jpegs) throw new Error("This photo cannot be shown.");
    await write(thumbnailName(media), jpegs[0]);
  }

  return {
    /** The whole file. It rejects with a message for the person. */
    fileUri: async (media) => files.uriOf(await nameOfFile(media)),

    /** A photo's thumbnail, or null while it is not prepared or once `signal` has aborted. */
    async thumbnailUri(media, signal) {
      const name = thumbnailName(media);
      if (await files.size(name)) return files.uriOf(name);
      if (parts.pending.get(media.id)?.sha256 === null) return null;

      // What has scrolled out of sight before its turn is not downloaded.
      await fetching(() => signal?.aborted || makeThumbnail(media));
      return signal?.aborted ? null : files.uriOf(name);
    },

    stop: () => closing.abort(),
  };
}
