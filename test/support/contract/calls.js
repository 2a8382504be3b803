import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createClient } from "../../../app/src/services/api/client.js";
import { memoryCredentials, registerAccount } from "../device.js";
import { newProperty } from "../edits.js";

export const at = (second) =>
  new Date(Date.UTC(2027, 0, 1, 0, 0, second)).toISOString();

export const opFor = ({ entity, id, fields }, second = 0, op = "upsert") => ({
  id: randomUUID(),
  entity,
  recordId: id,
  op,
  payload: fields,
  createdAt: at(second),
});

export const manyOps = (count, fields) =>
  Array.from({ length: count }, () => opFor(newProperty(fields)));

export async function signUp(transport, login) {
  const tokens = await registerAccount(transport, login);
  const credentials = memoryCredentials(tokens);
  return { ...createClient({ transport, credentials }), tokens, credentials };
}

export const refusesFields = (call, fields) =>
  assert.rejects(call, (error) => {
    assert.deepEqual([error.status, error.code], [422, "invalid"]);
    assert.deepEqual(Object.keys(error.fields).sort(), fields);
    return true;
  });
