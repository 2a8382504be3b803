import { createWorker } from "../jobs/worker.js";
import { MINUTE } from "../time.js";
import { findFile, findRecord } from "./library.js";

/** Removes the files of deleted items and accounts when their time has come. */
export function createCleanupWorker(services) {
  const { db, storage } = services;

  async function removeFile({ userId, subjectId: id }) {
    const file = await findFile(db, userId, id);
    const record = await findRecord(db, userId, id);
    if (!file || !record?.deleted) return;
    await storage.remove(file.remoteKey);
    await db.write((transaction) =>
      db.File.destroy({ where: { userId, id }, transaction }),
    );
  }

  const sweepAccount = ({ userId }) => storage.removeFolder(userId);

  return createWorker(services, {
    handlers: { removeFile, sweepAccount },
    pollMs: MINUTE,
  });
}
