// A mark names a state of an account. A device that shows one we never logged has seen writes
// that we no longer have: the server was restored from a backup.
import { randomBytes } from "node:crypto";
import { ApiError } from "../http/errors.js";

export async function logMark(db, userId, clock, transaction) {
  // The clock alone could repeat after a restore, since bulk writes run it ahead of the time.
  const mark = `${clock}-${randomBytes(6).toString("hex")}`;
  await db.upsert("marks", ["userId", "mark"], [[userId, mark]], transaction);
  return mark;
}

export async function checkMark(db, user, mark) {
  if (!mark || mark === user.mark) return;
  const known = await db.select(
    "SELECT mark FROM marks WHERE userId = $userId AND mark = $mark",
    { userId: user.id, mark },
  );
  if (known.length > 0) return;
  throw new ApiError(
    409,
    "resync_required",
    "The server was restored from a backup. Send every record again.",
  );
}
