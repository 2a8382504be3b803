import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { DAY } from "../time.js";
import { assertRefused, eventually, sha256Of, signUp } from "./support/api.js";
import { movableClock, ownServer, sharedBackend } from "./support/backend.js";
import { building, create, picture, remove } from "./support/samples.js";
import { allRows, storedKeys, withStorage } from "./support/stores.js";

const backend = sharedBackend();
const photo = await picture();

async function deviceWithPhoto(server = backend) {
  const device = await signUp(server);
  const parts = building();
  const fields = {
    id: parts.media.recordId,
    viewingId: parts.viewing.recordId,
  };
  await device.save(...Object.values(parts));
  const { body: reply } = await device.upload(photo, fields);
  return {
    device,
    parts,
    fields,
    reply,
    keys: () => storedKeys(server, device.user.id),
  };
}

test("an upload is confirmed with id, size and checksum, and downloads byte for byte", async () => {
  const { device, reply, fields } = await deviceWithPhoto();
  const { remoteKey } = await device.record(fields.id);
  assert.deepEqual(reply, {
    id: fields.id,
    remoteKey,
    size: photo.length,
    sha256: sha256Of(photo),
    transcriptState: "none",
  });
  const { headers, body } = await device.download(fields.id);
  assert.equal(headers.get("content-type"), "image/jpeg");
  assert.deepEqual(body, photo);
});

test("an upload with only file, viewingId and kind is given an id", async () => {
  const device = await signUp(backend);
  const { status, body } = await device.upload(photo, {
    id: undefined,
    size: undefined,
    sha256: undefined,
  });
  assert.equal(status, 201);
  assert.deepEqual((await device.download(body.id)).body, photo);
});

test("a repeat after a lost reply gives the same answer and one file", async () => {
  const { device, fields, reply, keys } = await deviceWithPhoto();
  const again = await device.upload(photo, fields);
  assert.deepEqual([again.status, again.body], [200, reply]);
  assert.deepEqual(await keys(), [reply.remoteKey]);
});

test("of several uploads of one id at once, one is stored and all are told of it", async () => {
  const device = await signUp(backend);
  const id = randomUUID();
  const files = [photo, photo, await picture(), await picture()];
  const replies = await Promise.all(
    files.map((bytes) => device.upload(bytes, { id })),
  );
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [200, 200, 200, 201],
  );

  const { remoteKey, sha256 } = replies[0].body;
  for (const { body } of replies) assert.deepEqual(body, replies[0].body);
  assert.deepEqual(await storedKeys(backend, device.user.id), [remoteKey]);
  assert.equal(sha256Of((await device.download(id)).body), sha256);
});

test("a file that arrives before its record keeps its key when the device's op lands", async () => {
  const device = await signUp(backend);
  const media = create("Media", {
    viewingId: randomUUID(),
    questionKey: "roof",
  });
  const { body } = await device.upload(photo, { id: media.recordId });
  assert.equal(
    (await device.record(body.id)).updatedAt,
    "1970-01-01T00:00:00.000Z",
  );

  await device.save(media);
  const { viewingId, questionKey, remoteKey } = await device.record(body.id);
  assert.deepEqual(
    [viewingId, questionKey, remoteKey],
    [media.payload.viewingId, "roof", body.remoteKey],
  );
});

test("a download honours one range", async () => {
  const { device, fields } = await deviceWithPhoto();
  const part = (range) => device.download(fields.id, { range });
  const middle = await part("bytes=10-19");
  assert.equal(middle.status, 206);
  assert.equal(
    middle.headers.get("content-range"),
    `bytes 10-19/${photo.length}`,
  );
  assert.deepEqual(middle.body, photo.subarray(10, 20));
  assert.deepEqual((await part("bytes=-5")).body, photo.subarray(-5));
  assert.deepEqual((await part("bytes=0-1,50-60")).body, photo);
  assertRefused(await part(`bytes=${photo.length}-`), 416, "bad_range");
});

test("a file that the storage has lost is a 404 until it is sent again", async () => {
  const { device, fields, reply } = await deviceWithPhoto();
  await withStorage(backend, (storage) => storage.remove(reply.remoteKey));
  assertRefused(await device.download(fields.id), 404, "not_found", /lost/);
  await device.upload(photo, fields);
  assert.deepEqual((await device.download(fields.id)).body, photo);
});

for (const deleted of ["media", "property"]) {
  test(`a file is no longer served once its ${deleted} is deleted, and is removed 30 days later`, async (t) => {
    const clock = movableClock();
    const server = await ownServer(t, {}, clock);
    const { device, parts, fields, reply, keys } =
      await deviceWithPhoto(server);
    await device.save(remove(parts[deleted]));
    assertRefused(await device.download(fields.id), 404, "not_found");

    clock.advance(20 * DAY);
    const later = await deviceWithPhoto(server);
    await later.device.save(remove(later.parts.media));
    assert.deepEqual(await keys(), [reply.remoteKey]);

    clock.advance(10 * DAY);
    await server.restart();
    await eventually(async () => (await allRows(server)).jobs.length === 1);
    assert.deepEqual(await keys(), []);
    assert.deepEqual(await later.keys(), [later.reply.remoteKey]);
  });
}

test("an upload under a deleted property is confirmed, never served, and removed in time", async (t) => {
  const clock = movableClock();
  const server = await ownServer(t, {}, clock);
  const device = await signUp(server);
  const { property, viewing } = building();
  await device.save(property, viewing, remove(property));

  const { status, body } = await device.upload(photo, {
    viewingId: viewing.recordId,
  });
  assert.deepEqual([status, body.sha256], [201, sha256Of(photo)]);
  assertRefused(await device.download(body.id), 404, "not_found");

  clock.advance(30 * DAY);
  await server.restart();
  await eventually(
    async () => (await storedKeys(server, device.user.id)).length === 0,
  );
});
