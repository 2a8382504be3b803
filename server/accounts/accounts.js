import { randomUUID } from "node:crypto";
import { UniqueConstraintError } from "sequelize";
import { accountModelsOf } from "../database/models.js";
import { ApiError } from "../http/errors.js";
import { scheduleJobs } from "../jobs/queue.js";
import { logMark } from "../sync/marks.js";
import { LONGEST_REQUEST, MINUTE } from "../time.js";
import { hashPassword, passwordMatches } from "./passwords.js";
import { withUserLock } from "./userLock.js";

const EMAIL_TAKEN = "An account with this e-mail address already exists.";

const wrongCredentials = () =>
  new ApiError(401, "invalid_credentials", "Wrong e-mail address or password.");

export async function register({ db, sessions, now }, { email, password }) {
  const id = randomUUID();
  const passwordHash = await hashPassword(password);
  try {
    return await db.write(async (transaction) => {
      const mark = await logMark(db, id, 0, transaction);
      const user = await db.User.create(
        { id, email, passwordHash, createdAt: now(), clock: 0, mark },
        { transaction },
      );
      return sessions.open(user, transaction);
    });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ApiError(409, "email_taken", EMAIL_TAKEN, { email: EMAIL_TAKEN });
  }
}

export async function signIn({ db, sessions }, { email, password }) {
  const user = await db.User.findOne({ where: { email } });
  if (!(await passwordMatches(user, password))) throw wrongCredentials();
  return withUserLock(db, user.id, ({ passwordHash }, transaction) => {
    // The password may have been reset while it was being checked.
    if (passwordHash !== user.passwordHash) throw wrongCredentials();
    return sessions.open(user, transaction);
  });
}

/** Sets a password and signs every device out. Their unsent work waits for the next sign-in. */
export async function setPassword(db, { email, password }) {
  const user = await db.User.findOne({ where: { email } });
  if (!user) throw new Error(`No account has the address ${email}.`);
  const passwordHash = await hashPassword(password);
  await withUserLock(db, user.id, async (_user, transaction) => {
    await user.update({ passwordHash }, { transaction });
    await db.Session.destroy({ where: { userId: user.id }, transaction });
  });
}

export async function deleteAccount({ db, storage, log, now }, userId) {
  await withUserLock(db, userId, async (_user, transaction) => {
    for (const model of accountModelsOf(db))
      await model.destroy({ where: { userId }, transaction });
    await db.User.destroy({ where: { id: userId }, transaction });
    // An upload that is under way may yet store its file and die before it can take it back.
    const dueAt = now() + LONGEST_REQUEST + 5 * MINUTE;
    await scheduleJobs(
      db,
      { kind: "sweepAccount", userId, subjectIds: [userId], dueAt },
      transaction,
    );
  });
  await storage
    .removeFolder(userId)
    .catch((err) => log.warn({ err }, "Files wait for the account's sweep"));
}
