// At a start, brings the files and the database back into step.
import { registerCapture } from "./capture.js";
import { mediaIdIn, readCaptureName } from "./names.js";

const DELETED_FILE_LIFE_MS = 30 * 24 * 60 * 60_000;

async function settleCaptures(parts, names) {
  const { table, records, files } = parts;
  const timeOf = (name) => Date.parse(readCaptureName(name).capturedAt);
  const captures = names.filter(readCaptureName);
  const rows = await table.among(captures.map(mediaIdIn));
  const rowById = new Map(rows.map((row) => [row.id, row]));

  const orphans = [];
  for (const name of captures) {
    const row = rowById.get(mediaIdIn(name));
    if (!row) orphans.push(name);
    else if (row.uploadState === "uploaded" && row.localUri !== name)
      await files.remove(name);
  }
  for (const name of orphans.sort((a, b) => timeOf(a) - timeOf(b))) {
    const media = await records.get("Media", mediaIdIn(name));
    if (!media?.deleted && !media?.remoteKey)
      await registerCapture(parts, name);
  }
}

async function markMissing({ pending, preparer }, names) {
  const present = new Set(names);
  for (const item of pending.list())
    if (!present.has(item.localUri)) await preparer.verify(item);
}

async function removeLongDeleted({ table, files, clock }, names) {
  const ids = new Set(
    await table.idsDeletedBefore(clock.now() - DELETED_FILE_LIFE_MS),
  );
  const expired = names.filter((name) => ids.has(mediaIdIn(name)));
  if (expired.length === 0) return;
  for (const name of expired) await files.remove(name);
  await table.remove(expired.map(mediaIdIn));
}

/** It never rejects: what fails here must not hold up the queue, and the next start tries again. */
export async function recover(parts) {
  const names = await parts.files.list().catch(() => null);
  if (!names) return;
  for (const step of [removeLongDeleted, settleCaptures, markMissing])
    await step(parts, names).catch(() => {});
}
