import { ApiError } from "../http/errors.js";

export class AccountGone extends ApiError {
  constructor() {
    super(401, "unauthorized", "This account has been deleted.");
  }
}

/**
 * Runs `work(user, transaction)` holding the user's row. That orders one account's writes across
 * all servers, and none can land after the account is deleted.
 */
export const withUserLock = (db, userId, work) =>
  db.write(async (transaction) => {
    const [user] = await db.select(
      `SELECT id, passwordHash, clock, mark FROM users WHERE id = $userId ${db.forUpdate}`,
      { userId },
      transaction,
    );
    if (!user) throw new AccountGone();
    return work(user, transaction);
  });
