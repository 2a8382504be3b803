import { writeSync } from "node:fs";
import { Worker, workerData } from "node:worker_threads";

const CHECK_MS = 200;

/**
 * Kills this process once its parent is gone or it holds more than `maxBytes`, as a crafted file
 * can make a decoder do. It watches from a thread, since decoders and the model block the main one.
 */
export function startWatchdog({ maxBytes }) {
  new Worker(new URL(import.meta.url), {
    workerData: { watchdog: { parentPid: process.ppid, maxBytes } },
  }).unref();
}

function check({ parentPid, maxBytes }) {
  const tooLarge = process.memoryUsage.rss() > maxBytes;
  // console.error would wait for the main thread.
  if (tooLarge) writeSync(2, "The speech process took too much memory.\n");
  if (tooLarge || process.ppid !== parentPid)
    process.kill(process.pid, "SIGKILL");
}

if (workerData?.watchdog) setInterval(check, CHECK_MS, workerData.watchdog);
