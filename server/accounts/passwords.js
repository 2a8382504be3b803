import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

// Hashing shares four threads with file access and token checks, which a rush of sign-ins must
// not hold up.
const inTurn = pLimit(2);

// Keyboards differ in how they encode "ü".
const normal = (password) => password.normalize("NFKC");

/** Argon2id with 19 MiB, the library's default. */
export const hashPassword = (password) => inTurn(() => hash(normal(password)));

export async function passwordMatches(user, password) {
  if (user) return inTurn(() => verify(user.passwordHash, normal(password)));
  // An unknown address takes as long as a wrong password.
  await hashPassword(password);
  return false;
}
