import { randomBytes, randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

/** A device's time, `seconds` into a fixed morning. */
export const at = (seconds) =>
  new Date(Date.UTC(2026, 0, 5, 9) + seconds * 1000).toISOString();

const VALID_FIELDS = {
  Property: {
    title: "Lindenhof",
    stage: "new",
    boardOrder: 1024,
    purchasePrice: 300_000,
  },
  Unit: { label: "1 left", type: "residential", area: 62.5, currentRent: 625 },
  CalcInputs: { equity: 30_000 },
  Viewing: { startedAt: at(0), status: "draft" },
  Answer: { questionKey: "roof", rating: 3 },
  Media: { kind: "photo" },
  Contact: { name: "Owner of Lindenhof", role: "owner" },
  PropertyContact: {},
  Activity: { type: "note", text: "Keys at the bakery", at: at(0) },
  Task: { title: "Call back", dueDate: "2026-01-06", status: "open" },
};

/** An op that changes these fields of the record that `op` made. */
export const edit = ({ entity, recordId }, payload, createdAt) => ({
  id: randomUUID(),
  entity,
  recordId,
  op: "upsert",
  payload,
  createdAt,
});

/** An op that makes a valid record. An owned entity needs its parent's id in `fields`. */
export const create = (entity, fields, createdAt = at(0)) =>
  edit(
    { entity, recordId: fields?.id ?? randomUUID() },
    { ...VALID_FIELDS[entity], ...fields },
    createdAt,
  );

export const remove = (op, createdAt = at(100)) => ({
  ...edit(op, {}, createdAt),
  op: "delete",
});

/** The ops for a property with one of everything under it, and a linked contact. */
export function building() {
  const property = create("Property");
  const contact = create("Contact");
  const propertyId = property.recordId;
  const viewing = create("Viewing", { propertyId });
  const viewingId = viewing.recordId;
  return {
    property,
    contact,
    viewing,
    unit: create("Unit", { propertyId }),
    inputs: create("CalcInputs", { propertyId }),
    link: create("PropertyContact", {
      propertyId,
      contactId: contact.recordId,
    }),
    answer: create("Answer", { viewingId }),
    media: create("Media", { viewingId }),
  };
}

export const fixture = (name) =>
  readFileSync(new URL(`../fixtures/${name}`, import.meta.url));

/** A picture of noise, so that no two are alike. */
export async function picture(format = "jpeg", side = 64) {
  const { default: sharp } = await import("sharp");
  const raw = { width: side, height: side, channels: 3 };
  return sharp(randomBytes(side * side * 3), { raw })
    .toFormat(format)
    .toBuffer();
}

const WAV_HEADER_BYTES = 44;

/** A WAV file whose samples are the bytes of `content`, for a stand-in transcriber to read back. */
export function wavHolding(content) {
  const samples = Buffer.from(content);
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write("RIFF....WAVEfmt ");
  header.writeUInt32LE(36 + samples.length, 4);
  header.write("1000000001000100401f0000401f000001000800", 16, "hex");
  header.write("data", 36);
  header.writeUInt32LE(samples.length, 40);
  return Buffer.concat([header, samples]);
}

export const textInWav = (file) =>
  readFileSync(file).subarray(WAV_HEADER_BYTES).toString();
