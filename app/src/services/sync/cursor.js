const keyFor = (database) => `sync/${database.id}`;

/**
 * `{ since, mark, lastSyncAt }` in async-storage. The key is tied to the database file, so a
 * new file never inherits the cursor of an old one.
 */
export async function openCursor({ keyValues, database }) {
  let value = JSON.parse(await keyValues.getItem(keyFor(database))) ?? {};

  return {
    get: () => value,
    async update(changes) {
      const next = { ...value, ...changes };
      if (JSON.stringify(next) === JSON.stringify(value)) return;
      await keyValues.setItem(keyFor(database), JSON.stringify(next));
      value = next;
    },
    remove: () => keyValues.removeItem(keyFor(database)),
  };
}
