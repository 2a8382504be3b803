import { claimJob, finishJob, LEASE, releaseJob, renewLease } from "./queue.js";

/**
 * Runs due jobs one at a time. `handlers` has a function `(job, signal)` for each kind; the signal
 * aborts when the server stops. A job that throws is tried again when its lease ends.
 */
export function createWorker({ db, log, now }, { handlers, pollMs }) {
  const kinds = Object.keys(handlers);
  const stopping = new AbortController();
  const { signal } = stopping;
  const logFailure = (err) => log.error({ err }, "A stored job failed");
  let poll;
  let running = Promise.resolve();
  let waiting = false;

  async function run(job) {
    const heartbeat = setInterval(
      () => renewLease(db, job, now()).catch(logFailure),
      LEASE / 3,
    );
    try {
      await handlers[job.kind](job, signal);
      await db.write((transaction) => finishJob(db, job, transaction));
    } catch (error) {
      if (signal.aborted) await releaseJob(db, job, now());
      else logFailure(error);
    } finally {
      clearInterval(heartbeat);
    }
  }

  async function runDueJobs() {
    waiting = false;
    while (!signal.aborted) {
      const job = await claimJob(db, kinds, now());
      if (!job) return;
      await run(job);
    }
  }

  /** Looks for due jobs now, without waiting for the next poll. */
  function wake() {
    if (waiting || !poll) return;
    waiting = true;
    running = running.then(runDueJobs).catch(logFailure);
  }

  return {
    wake,
    start() {
      poll = setInterval(wake, pollMs);
      wake();
    },
    close() {
      clearInterval(poll);
      stopping.abort();
      return running;
    },
  };
}
