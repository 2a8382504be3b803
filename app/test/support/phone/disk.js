// The phone's storage: bytes by URI.
import { randomUUID } from "node:crypto";

const CONTAINER = "file:///container-1/";

export const disk = {
  files: new Map(),
  folders: new Set(),
  container: CONTAINER,
  /** Set this, and every write and every new folder fails. */
  isFull: false,
};

export const documents = () => `${disk.container}Documents/`;
export const caches = () => `${disk.container}Caches/`;

export function readBytes(uri) {
  if (!disk.files.has(uri)) throw new Error(`File '${uri}' does not exist`);
  return disk.files.get(uri);
}

export function writeBytes(uri, bytes) {
  if (disk.isFull) throw new Error("No space left on device");
  disk.files.set(uri, Buffer.from(bytes));
}

/** Puts bytes where a camera, a picker or a recorder would, and gives their URI. */
export function putInCache(bytes, extension = "jpg") {
  const uri = `${caches()}${randomUUID()}.${extension}`;
  writeBytes(uri, bytes);
  return uri;
}

export const urisUnder = (folder) =>
  [...disk.files.keys()].filter((uri) => uri.startsWith(folder));

export function emptyCache() {
  for (const uri of urisUnder(caches())) disk.files.delete(uri);
}

/** What an update does on iOS. */
export function moveContainer() {
  const container = `file:///${randomUUID()}/`;
  const moved = (uri) => uri.replace(disk.container, container);
  disk.files = new Map(
    [...disk.files].map(([uri, bytes]) => [moved(uri), bytes]),
  );
  disk.folders = new Set([...disk.folders].map(moved));
  disk.container = container;
}

beforeEach(() => {
  Object.assign(disk, {
    files: new Map(),
    folders: new Set(),
    container: CONTAINER,
    isFull: false,
  });
});
