// The fake backend and the real one must answer media calls alike.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, before, describe, test } from "node:test";
import { createFakeBackend } from "../app/src/services/api/fake/index.js";
import { createHttpTransport } from "../app/src/services/api/httpTransport.js";
import { eventually } from "../server/test/support/api.js";
import { picture, wavHolding } from "../server/test/support/samples.js";
import { startTestServer } from "../server/test/support/testServer.js";
import { openDevice, registerAccount } from "./support/device.js";

// Each gives a device's options, and `hear(text)`, which ends pending notes; null is a failure.
const BACKENDS = {
  async fake() {
    const backend = createFakeBackend();
    return {
      options: { transport: backend.transport },
      hear: (text) => (backend.transcribesTo = text),
      close() {},
    };
  },

  async real() {
    let heard;
    const transcriber = {
      unavailableReason: null,
      async transcribe() {
        await eventually(() => heard !== undefined);
        if (heard === null) throw new Error("Set to fail");
        return heard;
      },
      close() {},
    };
    const { url: serverUrl, close } = await startTestServer(
      {},
      { transcriber },
    );
    return {
      options: { serverUrl, transport: createHttpTransport({ serverUrl }) },
      hear: (text) => (heard = text),
      close,
    };
  },
};

for (const [name, open] of Object.entries(BACKENDS)) {
  describe(`the ${name} backend`, () => {
    let backend;
    before(async () => (backend = await open()));
    after(() => backend.close());

    async function newDevice() {
      const tokens = await registerAccount(backend.options.transport);
      const device = await openDevice({ ...backend.options, tokens });
      const { client, files } = device;
      return {
        ...device,
        download: async (id) => Buffer.from(await client.download(id, device)),
        async upload(bytes, fields) {
          await files.write("file", bytes);
          const item = {
            id: randomUUID(),
            viewingId: randomUUID(),
            kind: "photo",
            localUri: "file",
            size: bytes.length,
            sha256: await files.sha256(bytes),
          };
          return client.upload({ ...item, ...fields }, device);
        },
      };
    }

    test("stores a photo once, serves it, and gives its record the key", async () => {
      const device = await newDevice();
      const photo = await picture();
      const receipt = await device.upload(photo);
      assert.deepEqual(await device.upload(photo, { id: receipt.id }), receipt);
      await assert.rejects(
        device.upload(await picture(), { id: receipt.id }),
        /does not match/,
      );
      assert.deepEqual(await device.download(receipt.id), photo);

      await device.sync.run();
      const { remoteKey, transcriptState } = await device.records.get(
        "Media",
        receipt.id,
      );
      assert.deepEqual(
        [remoteKey, transcriptState],
        [receipt.remoteKey, "none"],
      );
      assert.match(remoteKey, /\.jpg$/);
    });

    test("refuses damaged, empty and foreign files", async () => {
      const { upload } = await newDevice();
      const photo = await picture();
      const damaged = { status: 422, code: "checksum_mismatch" };
      const foreign = { status: 415, code: "unsupported_media" };
      await assert.rejects(upload(photo, { sha256: "0".repeat(64) }), damaged);
      await assert.rejects(upload(photo, { size: 5 }), damaged);
      await assert.rejects(upload(Buffer.alloc(0)), foreign);
      await assert.rejects(upload(Buffer.from("Dear Sir")), foreign);
      await assert.rejects(upload(photo, { kind: "voice" }), foreign);
    });

    test("serves neither another account's file nor a deleted one", async () => {
      const [owner, other] = [await newDevice(), await newDevice()];
      const { id } = await owner.upload(await picture());
      const notFound = { status: 404, code: "not_found" };
      await assert.rejects(other.download(id), notFound);
      await assert.rejects(other.client.transcript(id), notFound);
      await assert.rejects(other.client.transcribe(id), notFound);

      await owner.records.save([
        { entity: "Media", id, fields: { deleted: true } },
      ]);
      await owner.sync.run();
      await assert.rejects(owner.download(id), notFound);
    });

    test("does not transcribe a photo", async () => {
      const { client, upload } = await newDevice();
      const { id } = await upload(await picture());
      assert.deepEqual(await client.transcript(id), {
        state: "none",
        text: null,
      });
      await assert.rejects(client.transcribe(id), {
        status: 422,
        code: "not_voice",
      });
    });

    test("transcribes a note unasked, and again after a failure", async () => {
      const { client, upload, sync, records } = await newDevice();
      const { id } = await upload(wavHolding("note"), { kind: "voice" });
      const pending = { state: "pending", text: null };
      const outcome = (text) => {
        backend.hear(text);
        return eventually(async () => {
          const reply = await client.transcript(id);
          return reply.state !== "pending" && reply;
        });
      };

      assert.deepEqual(await client.transcript(id), pending);
      assert.deepEqual(await outcome(null), { state: "failed", text: null });
      backend.hear(undefined);
      assert.deepEqual(await client.transcribe(id), pending);
      const done = { state: "done", text: "The roof leaks." };
      assert.deepEqual(await outcome(done.text), done);
      assert.deepEqual(await client.transcribe(id), done);

      await sync.run();
      assert.equal((await records.get("Media", id)).transcript, done.text);
    });
  });
}
