/** The changes that make an item due at once, with all its attempts before it. */
export const FRESH_START = {
  uploadState: "queued",
  attempts: 0,
  encodings: 0,
  nextAttemptAt: null,
  errorCode: null,
  error: null,
};

/** The changes for an item that no further try can help. It keeps its file and waits for "Retry". */
export const refusal = (error) => ({
  uploadState: "failed",
  nextAttemptAt: null,
  errorCode: "refused",
  error,
});

/** The items that are neither confirmed nor deleted, oldest first: their rows, held in memory. */
export function createPending({ table, events }) {
  const items = new Map();

  function show(id, changes) {
    if (!items.has(id)) return;
    items.set(id, { ...items.get(id), ...changes });
    events.emit("changed", items.get(id));
  }

  return {
    get: (id) => items.get(id),
    list: () => [...items.values()],

    add(row) {
      if (items.has(row.id)) return;
      items.set(row.id, row);
      events.emit("changed", row);
    },

    /** `event` is "uploaded" or "dropped". */
    remove(id, event) {
      if (items.delete(id)) events.emit(event, id);
    },

    /** For what a restart must forget. */
    show,

    /** For what must be on disk before anything relies on it. */
    async commit(id, changes) {
      await table.update(id, changes);
      show(id, changes);
    },

    /** For counts and errors. They show even on a full disk; losing them costs one more try. */
    async note(id, changes) {
      show(id, changes);
      await table.update(id, changes).catch(() => {});
    },
  };
}
