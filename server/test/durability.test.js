import assert from "node:assert/strict";
import { test } from "node:test";
import { call, eventually, signUp } from "./support/api.js";
import { create, picture } from "./support/samples.js";
import { startServerProcess } from "./support/serverProcess.js";
import { scratchFiles } from "./support/stores.js";

async function startProcess(t, env) {
  const server = await startServerProcess(env);
  t.after(() => server.close());
  return server;
}

/** Repeats `work` until the server is gone. Any other failure is the test's. */
async function untilCutOff(work) {
  try {
    for (;;) await work();
  } catch (error) {
    if (error instanceof assert.AssertionError) throw error;
  }
}

test("a server killed under load loses nothing that it acknowledged, and no push is half stored", async (t) => {
  let server = await startProcess(t);
  const owner = await signUp(server);
  const photo = await picture();
  const [batches, acknowledged, uploaded] = [[], [], []];

  for (let round = 1; round <= 2; round++) {
    const device = owner.on(server);
    await device.beginUpload(photo);
    const push = async () => {
      const ops = Array.from({ length: 20 }, () => create("Task"));
      batches.push(ops);
      await device.save(...ops);
      acknowledged.push(ops);
    };
    const upload = async () => {
      const { status, body } = await device.upload(photo);
      assert.equal(status, 201);
      uploaded.push(body.id);
    };
    const load = Promise.all(
      [push, push, push, upload, upload].map(untilCutOff),
    );
    await eventually(
      () => acknowledged.length >= 20 * round && uploaded.length >= 6 * round,
    );
    await server.kill("SIGKILL");
    await load;
    assert.notDeepEqual(await scratchFiles(server), []);
    server = await startProcess(t, server.env);
  }

  const device = owner.on(server);
  const records = await device.records();
  const storedOf = (ops) =>
    ops.filter(({ recordId }) => records[recordId]).length;
  for (const ops of batches) {
    const allowed = acknowledged.includes(ops) ? [20] : [0, 20];
    assert.ok(allowed.includes(storedOf(ops)), `${storedOf(ops)} of 20 stored`);
  }
  const withKey = Object.values(records).filter(({ remoteKey }) => remoteKey);
  for (const id of new Set([...uploaded, ...withKey.map((media) => media.id)]))
    assert.deepEqual((await device.download(id)).body, photo);
  assert.deepEqual(await scratchFiles(server), []);
});

test("on SIGTERM the server takes no new request, finishes an upload in flight and exits cleanly", async (t) => {
  const server = await startProcess(t);
  const device = await signUp(server);
  const upload = await device.beginUpload(await picture());
  await eventually(async () => (await scratchFiles(server)).length === 1);

  const exitCode = server.kill("SIGTERM");
  await eventually(() =>
    call(server, "GET /health").then(
      () => false,
      () => true,
    ),
  );
  assert.equal(await upload.finish(), 201);
  assert.equal(await exitCode, 0);
});
