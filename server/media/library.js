// An account's files: a row in `files`, the bytes in storage, and the server's fields of the record.
import { randomUUID } from "node:crypto";
import { placeholderMedia } from "#core";
import { AccountGone } from "../accounts/userLock.js";
import { ApiError, notFound } from "../http/errors.js";
import { changeRecords } from "../sync/changeSet.js";
import { readRecords } from "../sync/recordTable.js";
import { requestTranscript } from "../transcripts/transcripts.js";
import { identifyFile } from "./fileTypes.js";

export async function findFile(db, userId, id, transaction) {
  const [file] = await db.select(
    "SELECT * FROM files WHERE userId = $userId AND id = $id",
    { userId, id },
    transaction,
  );
  return file;
}

export async function findRecord(db, userId, id) {
  const query = { userId, entity: "Media", ids: [id] };
  const [record] = await readRecords(db, query);
  return record;
}

/** `{ file, record }` of an uploaded item that is not deleted, or a 404. */
export async function requireMedia(db, userId, id) {
  const file = await findFile(db, userId, id);
  const record = file && (await findRecord(db, userId, id));
  if (!record || record.deleted) throw notFound("No such file is stored.");
  return { file, record };
}

function checkAgainstDeclared(file, { size, sha256 }) {
  const mismatch = (message) => new ApiError(422, "checksum_mismatch", message);
  if (size !== undefined && size !== file.size)
    throw mismatch(`${file.size} bytes arrived where ${size} were announced.`);
  if (sha256 !== undefined && sha256 !== file.sha256)
    throw mismatch("The file arrived damaged: its SHA-256 does not match.");
}

async function recordUpload(services, changes, file, viewingId) {
  const { db } = services;
  const { userId, id, kind, remoteKey } = file;
  const earlier = await findFile(db, userId, id, changes.transaction);
  await changes.load("Media", [id]);
  if (!earlier) {
    const columns = Object.keys(file);
    await db.upsert(
      "files",
      columns,
      [Object.values(file)],
      changes.transaction,
    );
    const record =
      changes.get("Media", id) ?? placeholderMedia({ id, viewingId, kind });
    changes.set("Media", { ...record, remoteKey, transcriptState: "none" });
    if (kind === "voice") await requestTranscript(services, changes, file);
  }
  const { transcriptState } = changes.get("Media", id);
  return { created: !earlier, stored: earlier ?? file, transcriptState };
}

/**
 * Stores a received file, once for each id. The bytes go first, so a record never names a file that
 * is not there. A deleted item's file is taken like any other, which lets the phone's queue finish.
 */
export async function storeUpload(services, userId, fields, received) {
  const { storage } = services;
  const { id = randomUUID(), viewingId, kind } = fields;
  checkAgainstDeclared(received, fields);
  const { extension, contentType } = await identifyFile(received, kind);

  // A repeat lands on the same key, and mends a lost file. Other bytes can never replace it.
  const { size, sha256 } = received;
  const remoteKey = `${userId}/${id}-${sha256.slice(0, 16)}.${extension}`;
  const file = { userId, id, remoteKey, kind, contentType, size, sha256 };
  await storage.put(remoteKey, { ...received, contentType });

  try {
    const { result } = await changeRecords(services, userId, (changes) =>
      recordUpload(services, changes, file, viewingId),
    );
    if (result.stored.remoteKey !== remoteKey) await storage.remove(remoteKey);
    return result;
  } catch (error) {
    if (error instanceof AccountGone) await storage.removeFolder(userId);
    throw error;
  }
}
