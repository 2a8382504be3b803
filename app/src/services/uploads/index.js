import EventEmitter from "eventemitter3";
import { createCapture } from "./capture.js";
import { createLibrary } from "./library.js";
import { FRESH_START, createPending } from "./pending.js";
import { createPreparer } from "./prepare.js";
import { recover } from "./recovery.js";
import { watchForLostFiles } from "./restoredServer.js";
import { createScheduler } from "./scheduler.js";
import { createUploadTable } from "./table.js";

/**
 * The upload queue of one workspace; docs/uploads.md has its rules and the `files` interface.
 * `events` emits "changed" with an item, "uploaded" and "dropped" with an id, "progress" with
 * `{ id, share }`, and "paused" with whether the server has asked for a break.
 */
export async function openUploads({ database, sync, ...device }) {
  const events = new EventEmitter();
  const table = createUploadTable(database);
  const pending = createPending({ table, events });
  const preparer = createPreparer({ files: device.files, pending });
  const parts = { ...device, events, table, pending, preparer };
  const scheduler = createScheduler(parts);
  const library = createLibrary(parts);
  const capture = createCapture(parts);
  const afterPull = watchForLostFiles(parts);
  const captures = new Set();
  let recovered = null;
  let stopped = false;

  for (const row of await table.unconfirmed()) pending.add(row);

  device.records.events.on("stored", (changes) => {
    for (const { entity, record } of changes) {
      if (entity === "Media" && record.deleted)
        pending.remove(record.id, "dropped");
    }
  });
  sync?.events.on("synced", (run) => afterPull(run).then(scheduler.advance));

  async function run() {
    await (recovered ??= recover(parts));
    if (stopped) return;
    scheduler.start();
    await scheduler.untilIdle();
  }

  function tryWaiting(options) {
    scheduler.grantExtraTries(pending.list(), options);
    return run();
  }

  return {
    events,
    list: pending.list,
    isPaused: scheduler.isPaused,
    setOnline: scheduler.setOnline,
    fileUri: library.fileUri,
    thumbnailUri: library.thumbnailUri,

    /** The ids of confirmed items whose record does not show it until the next pull. */
    justUploaded: async () =>
      (await table.uploadedWithoutKey()).map(({ id }) => id),

    /** Resolves to the item's id once it is safe, without waiting for its encoding or upload. */
    async add(captured) {
      const saving = capture(captured);
      captures.add(saving);
      const id = await saving.finally(() => captures.delete(saving));
      run();
      return id;
    },

    /** Prepares and sends what is due. It resolves when there is no more to do for now. */
    run,

    /** Also tries what is waiting or has used its attempts, at no cost to their schedules. */
    tryWaiting: () => tryWaiting(),

    /** The same, even when the device reports no network. */
    uploadNow: () => tryWaiting({ evenOffline: true }),

    /** Gives these items all their attempts again. */
    async retry(ids) {
      const waiting = ids.filter(
        (id) => pending.get(id) && pending.get(id).uploadState !== "uploading",
      );
      await Promise.all(waiting.map((id) => pending.note(id, FRESH_START)));
      await run();
    },

    /** Lets captures finish, so that none is lost and no file appears after a wipe. */
    async stop() {
      stopped = true;
      library.stop();
      await Promise.allSettled([...captures, recovered, scheduler.stop()]);
      events.removeAllListeners();
    },
  };
}
