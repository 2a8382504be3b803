import assert from "node:assert/strict";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { LEASE } from "../../server/jobs/queue.js";
import { eventually, signUp } from "../../server/test/support/api.js";
import { inRotation } from "../../server/test/support/backend.js";
import { wavHolding } from "../../server/test/support/samples.js";
import { startServerProcess } from "../../server/test/support/serverProcess.js";
import { freshStores } from "../../server/test/support/stores.js";
import {
  makeTempDir,
  removeDir,
} from "../../server/test/support/testServer.js";

const NODE = fileURLToPath(
  new URL("support/listeningNode.js", import.meta.url),
);

async function newCluster(t) {
  const dir = await makeTempDir();
  t.after(() => removeDir(dir));
  const HEARD_FILE = path.join(dir, "heard");
  writeFileSync(HEARD_FILE, "");
  const stores = await freshStores();
  return {
    heard: () => readFileSync(HEARD_FILE, "utf8").split("\n").slice(0, -1),
    async addNode(NODE_NAME, LISTEN_MS) {
      const node = await startServerProcess(
        { ...stores, HEARD_FILE, NODE_NAME, LISTEN_MS },
        NODE,
      );
      t.after(node.close);
      return node;
    },
  };
}

const speak = (device, text) =>
  device.upload(wavHolding(text), { kind: "voice" });

test("each voice note is transcribed by one node only", async (t) => {
  const { addNode, heard } = await newCluster(t);
  const nodes = await Promise.all([addNode("A", 0), addNode("B", 0)]);
  const device = await signUp(inRotation(nodes));
  const notes = Array.from({ length: 60 }, (_, index) => `note ${index}`);
  await Promise.all(notes.map((text) => speak(device, text)));

  const transcripts = await eventually(async () => {
    const texts = Object.values(await device.records()).map(
      ({ transcript }) => transcript,
    );
    return texts.every(Boolean) && texts;
  });
  assert.deepEqual(heard().sort(), transcripts.sort());
  assert.deepEqual(
    heard()
      .map((line) => line.split(" heard ")[1])
      .sort(),
    notes.sort(),
  );
  assert.deepEqual(
    new Set(heard().map((line) => line[0])),
    new Set(["A", "B"]),
  );
});

test("a node keeps a note that outlasts its lease, and loses it when it is killed", async (t) => {
  const { addNode, heard } = await newCluster(t);
  const slow = await addNode("A", 10 * LEASE);
  const device = await signUp(slow);
  const { body } = await speak(device, "note");
  await eventually(() => heard().length === 1);

  const other = device.on(await addNode("B", 0));
  await sleep(LEASE + 3000);
  assert.deepEqual(heard(), ["A heard note"]);

  await slow.kill("SIGKILL");
  const text = await eventually(
    async () => (await other.transcript(body.id)).text,
    2 * LEASE,
  );
  assert.equal(text, "B heard note");
});
