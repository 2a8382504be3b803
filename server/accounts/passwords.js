import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they encode "ü". The library's defaults are Argon2id with 19 MiB.
const normal = (password) => password.normalize("NFKC");

export const hashPassword = (password) => hash(normal(password));

export async function passwordMatches(user, password) {
  if (user) return verify(user.passwordHash, normal(password));
  // An unknown address takes as long as a wrong password.
  await hashPassword(password);
  return false;
}
