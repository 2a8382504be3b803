import { createDiskStorage } from "./disk.js";

/**
 * Where files live. A key is `<userId>/<name>`.
 *
 * - `put(key, file)`: takes over a local file `{ path, size, contentType }`; durable on return.
 * - `read(key, range)`: a stream, of `{ start, end }` inclusive if given; null for a missing file.
 * - `remove(key)` and `removeFolder(userId)`: quiet about what is already gone.
 */
export async function openStorage({ s3, dataDir }) {
  if (!s3) return createDiskStorage(dataDir);
  const { openS3Storage } = await import("./s3.js");
  return openS3Storage(s3);
}
