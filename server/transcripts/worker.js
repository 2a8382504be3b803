import { addAbortListener } from "node:events";
import { createWriteStream } from "node:fs";
import path from "node:path";
import { pipeline } from "node:stream/promises";
import { AccountGone } from "../accounts/userLock.js";
import { createWorker } from "../jobs/worker.js";
import { findFile, findRecord } from "../media/library.js";
import { SECOND } from "../time.js";
import { saveTranscript } from "./transcripts.js";

// A note that has taken this many servers down with it is not tried again.
const MOST_CLAIMS = 3;

async function untilAborted(signal, work) {
  signal.throwIfAborted();
  let listener;
  const aborted = new Promise((_resolve, reject) => {
    listener = addAbortListener(signal, () => reject(signal.reason));
  });
  try {
    return await Promise.race([work(), aborted]);
  } finally {
    listener[Symbol.dispose]();
  }
}

/** Turns pending voice notes into text. Without a usable transcriber it fails them. */
export function createTranscriptionWorker(services, transcriber) {
  const { db, storage, scratch, log } = services;

  async function textOf({ userId, subjectId: id, claims }, signal) {
    const failed = (reason) => {
      log.warn({ mediaId: id, reason }, "A voice note was not transcribed");
      return null;
    };
    if (transcriber.unavailableReason)
      return failed(transcriber.unavailableReason);
    if (claims > MOST_CLAIMS) return failed("It was interrupted too often.");

    const file = await findFile(db, userId, id);
    if (!file || (await findRecord(db, userId, id))?.deleted) return null;
    const bytes = await storage.read(file.remoteKey);
    if (!bytes) return failed("Its file is missing.");

    return scratch.withFile(async (copy) => {
      await pipeline(bytes, createWriteStream(copy, { mode: 0o600 }));
      try {
        return await untilAborted(signal, () => transcriber.transcribe(copy));
      } catch (error) {
        signal.throwIfAborted();
        return failed(error.message);
      }
    }, path.extname(file.remoteKey));
  }

  async function transcribe(job, signal) {
    const text = await textOf(job, signal);
    await saveTranscript(services, job, text).catch((error) => {
      if (!(error instanceof AccountGone)) throw error;
    });
  }

  return createWorker(services, {
    handlers: { transcribe },
    pollMs: 2 * SECOND,
  });
}
