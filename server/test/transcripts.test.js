import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { LEASE } from "../jobs/queue.js";
import { assertRefused, eventually, signUp } from "./support/api.js";
import { logRecorder, movableClock, ownServer } from "./support/backend.js";
import { at, edit, picture, textInWav, wavHolding } from "./support/samples.js";
import { scratchFiles, withDatabase } from "./support/stores.js";

/** Hears the text that a test put in its file. `answer` may delay, change or refuse it. */
function standIn(answer = (text) => text) {
  const heard = [];
  return {
    heard,
    unavailableReason: null,
    async transcribe(file) {
      heard.push(textInWav(file));
      return answer(heard.at(-1));
    },
    close() {},
  };
}

function stalledStandIn() {
  const transcriber = standIn(
    () => new Promise((resolve) => (transcriber.finish = resolve)),
  );
  return transcriber;
}

const speak = async (device, text) =>
  (await device.upload(wavHolding(text), { kind: "voice" })).body;

const settled = (device, id) =>
  eventually(async () => {
    const reply = await device.transcript(id);
    return reply.state !== "pending" && reply;
  });

const retry = (device, id) => device.call(`POST /media/${id}/transcribe`);

/** A second server on the same data. */
const beside = (t, server, options) =>
  ownServer(t, { ...server.env, PORT: "0" }, options);

test("an uploaded note is transcribed unasked, and its text syncs", async (t) => {
  const transcriber = stalledStandIn();
  const server = await ownServer(t, {}, { transcriber });
  const device = await signUp(server);
  const { id, transcriptState } = await speak(device, "note");
  assert.equal(transcriptState, "pending");
  await eventually(() => transcriber.finish);

  const waiting = await retry(device, id);
  assert.deepEqual(
    [waiting.status, waiting.body],
    [202, { state: "pending", text: null }],
  );
  await device.save(
    edit({ entity: "Media", recordId: id }, { questionKey: "cellar" }, at(0)),
  );
  const { nextSince } = (await device.pull()).body;
  transcriber.finish("Der Keller ist feucht.");

  assert.deepEqual(await settled(device, id), {
    state: "done",
    text: "Der Keller ist feucht.",
  });
  const [record] = (await device.pull({ since: nextSince })).body.records;
  assert.deepEqual(
    [record.transcript, record.questionKey],
    ["Der Keller ist feucht.", "cellar"],
  );
  assert.equal((await retry(device, id)).status, 200);
  assert.equal(transcriber.heard.length, 1);
  assert.deepEqual(await scratchFiles(server), []);
});

test("silence is done, with empty text", async (t) => {
  const device = await signUp(
    await ownServer(t, {}, { transcriber: standIn(() => "") }),
  );
  const { id } = await speak(device, "hush");
  assert.deepEqual(await settled(device, id), { state: "done", text: "" });
});

test("a bad note fails alone, and can be retried", async (t) => {
  let broken = true;
  const transcriber = standIn((text) => {
    if (text === "bad" && broken) throw new Error("Not a recording.");
    return text;
  });
  const device = await signUp(await ownServer(t, {}, { transcriber }));
  const [bad, good] = [await speak(device, "bad"), await speak(device, "good")];
  assert.deepEqual(await settled(device, bad.id), {
    state: "failed",
    text: null,
  });
  assert.equal((await settled(device, good.id)).text, "good");

  broken = false;
  assert.equal((await retry(device, bad.id)).status, 202);
  assert.equal((await settled(device, bad.id)).text, "bad");
});

test("a photo or an unknown id cannot be transcribed", async (t) => {
  const device = await signUp(await ownServer(t));
  const { body } = await device.upload(await picture());
  assertRefused(await retry(device, body.id), 422, "not_voice");
  assertRefused(await retry(device, randomUUID()), 404, "not_found");
});

test("without its model the server runs, logs why, and fails notes so they can be retried", async (t) => {
  const logStream = logRecorder();
  const server = await ownServer(
    t,
    { SPEECH_MODEL: "no-such-model", LOG_LEVEL: "warn" },
    { logStream },
  );
  assert.match(logStream.text, /SPEECH_MODEL/);
  const device = await signUp(server);
  assert.equal(
    (await settled(device, (await speak(device, "note")).id)).state,
    "failed",
  );
});

test("notes that are under way or waiting at a shutdown are transcribed after it", async (t) => {
  const transcriber = stalledStandIn();
  const first = await ownServer(t, {}, { transcriber });
  const device = await signUp(first);
  const notes = [await speak(device, "one"), await speak(device, "two")];
  await eventually(() => transcriber.finish);
  await first.stop();

  const later = device.on(await beside(t, first, { transcriber: standIn() }));
  assert.equal((await settled(later, notes[0].id)).text, "one");
  assert.equal((await settled(later, notes[1].id)).text, "two");
});

test("a server set to leave speech to others keeps its notes pending for them", async (t) => {
  const front = await ownServer(t, { SPEECH_MODEL: "elsewhere" });
  const device = await signUp(front);
  const { id } = await speak(device, "note");
  await ownServer(
    t,
    { ...front.env, PORT: "0", SPEECH_MODEL: "" },
    { transcriber: standIn() },
  );
  assert.deepEqual(await settled(device, id), { state: "done", text: "note" });
});

test("a note whose lease ran out is taken over, and the first server's late text is dropped", async (t) => {
  const transcriber = stalledStandIn();
  const first = await ownServer(t, {}, { transcriber });
  const device = await signUp(first);
  const { id } = await speak(device, "note");
  await eventually(() => transcriber.finish);

  const clock = movableClock();
  clock.advance(LEASE);
  const second = await beside(t, first, {
    transcriber: standIn(() => "second"),
    ...clock,
  });
  assert.equal((await settled(device, id)).text, "second");
  await second.stop();

  transcriber.finish("first");
  await speak(device, "next");
  await eventually(() => transcriber.heard.length === 2);
  assert.equal((await device.transcript(id)).text, "second");
});

test("a note that three servers died on is failed, not tried for ever", async (t) => {
  const front = await ownServer(t, { SPEECH_MODEL: "elsewhere" });
  const device = await signUp(front);
  const { id } = await speak(device, "note");
  await withDatabase(front, (db) =>
    db.Job.update({ claims: 3 }, { where: { subjectId: id } }),
  );
  await ownServer(
    t,
    { ...front.env, PORT: "0", SPEECH_MODEL: "" },
    { transcriber: standIn() },
  );
  assert.equal((await settled(device, id)).state, "failed");
});
