import { randomBytes } from "node:crypto";
import { setPassword } from "../accounts/accounts.js";
import { openDatabase } from "../database/index.js";
import { requireData } from "./requireData.js";

// Made up here, so that it passes through no shell history.
export async function resetPassword(settings, address) {
  requireData(settings);
  const email = address.trim().toLowerCase();
  const password = randomBytes(10).toString("hex").match(/.{4}/g).join("-");
  const db = await openDatabase(settings);
  try {
    await setPassword(db, { email, password });
  } finally {
    await db.close();
  }
  console.log(`New password for ${email}: ${password}`);
  console.log("Its devices are signed out, and keep their unsent work.");
}
