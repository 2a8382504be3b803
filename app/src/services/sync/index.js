import EventEmitter from "eventemitter3";
import { pullChanges, pushWaiting, startOver } from "./exchange.js";

const AFTER_WRITE_MS = 2000;
// A device cannot tell when a stopped server is back or another device has written, so it asks.
const RETRY_MS = [3000, 10_000, 30_000];
const IDLE_MS = 60_000;

/**
 * Push, then pull, one run at a time. `events` emits "status" with
 * `{ running, pending, failed, lastSyncAt, error }`, and "synced" with `{ startedAt }` after
 * each complete run.
 */
export function createSync(parts) {
  const { records, outbox, cursor, clock } = parts;
  const events = new EventEmitter();
  let active = null;
  let following = null;
  let timer = null;
  let state = { running: false, error: null, failures: 0 };
  let stopped = false;

  async function status() {
    const { running, error } = state;
    const { lastSyncAt = null } = cursor.get();
    return { running, error, lastSyncAt, ...(await outbox.counts()) };
  }

  // The counts are for display; a database that cannot give them fails the run itself.
  const announce = () =>
    status().then(
      (now) => events.emit("status", now),
      () => {},
    );

  function runWithin(ms) {
    // A timer that is as short already stays, so steady typing cannot put the run off.
    if (stopped || timer?.ms <= ms) return;
    timer?.cancel();
    timer = { ms, cancel: clock.after(ms, run) };
  }

  async function exchange() {
    try {
      await pushWaiting(parts);
      await pullChanges(parts);
    } catch (error) {
      if (error.code !== "resync_required") throw error;
      await startOver(parts);
      await exchange();
    }
  }

  async function runOnce() {
    const startedAt = clock.now();
    timer?.cancel();
    timer = null;
    state = { ...state, running: true };
    announce();
    try {
      await exchange();
      await cursor.update({ lastSyncAt: new Date(clock.now()).toISOString() });
      state = { running: false, error: null, failures: 0 };
      events.emit("synced", { startedAt });
      runWithin(IDLE_MS);
    } catch ({ code, message, retryAfterMs }) {
      runWithin(retryAfterMs ?? RETRY_MS[state.failures] ?? IDLE_MS);
      state = {
        running: false,
        error: { code, message },
        failures: state.failures + 1,
      };
    }
    await announce();
  }

  /** Resolves after a run that began after this call. It never rejects: see "status". */
  function run() {
    if (stopped) return Promise.resolve();
    if (!active) return (active = runOnce().finally(() => (active = null)));
    following ??= active.then(() => {
      following = null;
      return run();
    });
    return following;
  }

  function onQueued() {
    runWithin(AFTER_WRITE_MS);
    announce();
  }
  records.events.on("queued", onQueued);

  return {
    events,
    status,
    run,
    /** Starts no more runs. One that is under way ends with its database. */
    stop() {
      stopped = true;
      timer?.cancel();
      records.events.off("queued", onQueued);
      events.removeAllListeners();
    },
  };
}
