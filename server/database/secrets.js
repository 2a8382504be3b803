import { randomBytes } from "node:crypto";

/** A random secret that every server on this database shares, made on first use. */
export const sharedSecret = (db, name) =>
  db.write(async (transaction) => {
    await db.Secret.bulkCreate(
      [{ name, value: randomBytes(32).toString("hex") }],
      { ignoreDuplicates: true, transaction },
    );
    return (await db.Secret.findByPk(name, { transaction })).value;
  });
