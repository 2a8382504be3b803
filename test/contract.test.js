// The app's client against the fake and against the real server, so that the two cannot drift apart.
import assert from "node:assert/strict";
import { after, describe, test } from "node:test";
import { demoClient } from "../app/src/services/api/demoClient.js";
import { createFakeBackend } from "../app/src/services/api/fake/index.js";
import { createHttpTransport } from "../app/src/services/api/httpTransport.js";
import { startTestServer } from "../server/test/support/testServer.js";
import { accountContract } from "./support/contract/accounts.js";
import { manyOps, signUp } from "./support/contract/calls.js";
import { placeContract } from "./support/contract/places.js";
import { syncContract } from "./support/contract/sync.js";
import { openDevice } from "./support/device.js";
import { newProperty } from "./support/edits.js";
import { createFakeClock } from "./support/fakeClock.js";

const fake = createFakeBackend();
fake.places.set("Vaduz", {
  lat: 47.14,
  lng: 9.52,
  placeId: "1",
  placeName: "Vaduz",
  precision: "town",
});
const server = await startTestServer();
after(server.close);

for (const [name, transport] of [
  ["the fake", fake.transport],
  ["the real server", createHttpTransport({ serverUrl: server.url })],
]) {
  describe(name, () => {
    accountContract(transport);
    syncContract(transport);
    placeContract(transport);
  });
}

test("the fake can be set to delay its replies", async () => {
  const clock = createFakeClock();
  const backend = createFakeBackend({ clock });
  const client = await signUp(backend.transport);
  backend.delayMs = 5000;
  let answered = false;
  client.pull({}).then(() => (answered = true));
  await clock.advance(4999);
  assert.equal(answered, false);
  await clock.advance(1);
  assert.equal(answered, true);
});

test("the fake can be set to fail in each way, and then stores nothing", async () => {
  const backend = createFakeBackend();
  const client = await signUp(backend.transport);
  for (const [failure, error] of [
    ["network", { code: "network" }],
    [401, { code: "signed_out" }],
    [403, { status: 403 }],
    [503, { status: 503 }],
  ]) {
    backend.failure = failure;
    await assert.rejects(client.push(manyOps(1)), error);
  }
  backend.failure = null;
  assert.deepEqual((await client.pull({})).records, []);
});

test("the demo client has every call, and answers each with its own refusal", async () => {
  const { tokens, credentials, ...client } = await signUp(fake.transport);
  assert.deepEqual(Object.keys(demoClient), Object.keys(client));
  for (const call of ["register", "push", "pull", "geocode", "transcript"])
    await assert.rejects(demoClient[call]([]), { code: "demo" });
});

test("the demo keeps its edits and has no sync", async () => {
  const { records, sync } = await openDevice({
    client: demoClient,
    demo: true,
  });
  await records.save([newProperty()]);
  assert.equal((await records.list("Property")).length, 1);
  assert.equal(sync, null);
});
