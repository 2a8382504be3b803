import fs from "node:fs/promises";
import path from "node:path";

async function flush(fileOrFolder, flags) {
  const handle = await fs.open(fileOrFolder, flags);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

// A new name is durable only once its folder is flushed. Windows has no such step.
const flushFolder = (folder) =>
  process.platform === "win32" ? undefined : flush(folder, "r");

async function moveDurably(from, to) {
  await flush(from, "r+");
  await fs.rename(from, to);
  await flushFolder(path.dirname(to));
}

export async function createDiskStorage(dataDir) {
  const root = path.join(dataDir, "media");
  if (await fs.mkdir(root, { recursive: true, mode: 0o700 }))
    await flushFolder(dataDir);

  return {
    async put(key, file) {
      const target = path.join(root, key);
      await fs.mkdir(path.dirname(target), { recursive: true });
      await Promise.all([moveDurably(file.path, target), flushFolder(root)]);
    },

    async read(key, range) {
      try {
        return (await fs.open(path.join(root, key))).createReadStream(range);
      } catch (error) {
        if (error.code === "ENOENT") return null;
        throw error;
      }
    },

    remove: (key) => fs.rm(path.join(root, key), { force: true }),

    removeFolder: (folder) =>
      fs.rm(path.join(root, folder), {
        recursive: true,
        force: true,
        maxRetries: 3,
      }),

    close() {},
  };
}
