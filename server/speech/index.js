import pLimit from "p-limit";
import { startChild } from "./childProcess.js";
import { locateModel } from "./modelFiles.js";

const IDLE_MS = 2 * 60_000;
// The child reports after each pass of the model, which takes seconds on an idle machine.
const STALL_MS = 10 * 60_000;

/**
 * Turns voice notes into text, one at a time. The work happens in a child process, which starts
 * with the first note and ends when idle, so the server never holds the model or waits on it.
 */
export function createTranscriber({
  modelDir,
  log,
  idleMs = IDLE_MS,
  stallMs = STALL_MS,
}) {
  const { directory, unavailableReason } = locateModel(modelDir);
  const oneAtATime = pLimit(1);
  let child, idleTimer;
  let closed = false;

  async function run(filePath) {
    if (unavailableReason) throw new Error(unavailableReason);
    if (closed) throw new Error("The transcriber is closed.");
    clearTimeout(idleTimer);
    if (!child?.isRunning()) child = startChild({ directory, log, stallMs });
    try {
      return await child.transcribe(filePath);
    } finally {
      idleTimer = setTimeout(child.stop, idleMs).unref();
    }
  }

  return {
    unavailableReason,
    /** The note's words, or "" when nobody speaks. A failure concerns that note only. */
    transcribe: (filePath) => oneAtATime(run, filePath),
    /** Ends the child. Notes under way or waiting are rejected. */
    async close() {
      closed = true;
      clearTimeout(idleTimer);
      await child?.stop();
    },
  };
}
