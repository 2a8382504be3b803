import { randomUUID } from "node:crypto";
import fs from "node:fs/promises";
import path from "node:path";

/** This server's folder for files on their way in or out. It is on the same disk as its media. */
export async function openScratch(dataDir) {
  const folder = path.join(dataDir, "incoming");
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  const leftovers = await fs.readdir(folder);
  const remove = (name) => fs.rm(path.join(folder, name), { force: true });

  return {
    /** Lends `work` a path, and removes whatever is there afterwards. */
    async withFile(work, extension = "") {
      const name = randomUUID() + extension;
      try {
        return await work(path.join(folder, name));
      } finally {
        await remove(name);
      }
    },

    /** Removes what a killed server left behind. */
    removeLeftovers: () => Promise.all(leftovers.map(remove)),
  };
}
