import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { test } from "node:test";
import { LIMITS } from "#core";
import {
  assertRefused,
  call,
  newEmail,
  register,
  signIn,
  signUp,
} from "./support/api.js";
import { ownServer, sharedBackend } from "./support/backend.js";
import { create, picture } from "./support/samples.js";
import { scratchFiles } from "./support/stores.js";

const backend = sharedBackend();

const tasks = (count) => Array.from({ length: count }, () => create("Task"));
const longNotes = (count) =>
  Array.from({ length: count }, () =>
    create("Activity", { text: "ü".repeat(LIMITS.longText) }),
  );

function assertThrottled(reply, what, longestWait) {
  assertRefused(reply, 429, "rate_limited", what);
  const wait = Number(reply.headers.get("retry-after"));
  assert.ok(wait >= 1 && wait <= longestWait, `Retry-After: ${wait}`);
}

/** Starts an upload whose file the test writes itself. */
function openUpload(server, { token }, headers) {
  const request = http.request(`${server.url}/media`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=edge",
      ...headers,
    },
  });
  request.write(
    '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
  );
  const reply = once(request, "response").then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return { request, reply };
}

test("a push takes 500 ops or 2 MiB, and stores nothing of a larger one", async () => {
  const device = await signUp(backend);
  assertRefused(await device.push(tasks(501)), 413, "too_large", /500 ops/);
  assertRefused(await device.push(longNotes(53)), 413, "too_large", /2 MiB/);
  assert.deepEqual(await device.records(), {});
  await device.save(...tasks(500));
});

test("a page holds 500 records unless asked, and never more than 1,000", async () => {
  const device = await signUp(backend);
  for (const count of [500, 500, 1]) await device.save(...tasks(count));
  assert.equal((await device.pull()).body.records.length, 500);
  const { records, hasMore } = (await device.pull({ limit: 5000 })).body;
  assert.deepEqual([records.length, hasMore], [1000, true]);
});

test("a page of long notes is cut at 4 MiB, and the next one goes on", async () => {
  const device = await signUp(backend);
  for (let batch = 0; batch < 3; batch++) await device.save(...longNotes(50));
  const { records, hasMore } = (await device.pull()).body;
  const bytes = Buffer.byteLength(JSON.stringify(records));
  assert.ok(
    hasMore && Math.abs(bytes - LIMITS.pullBytes) < 50_000,
    `${bytes} bytes`,
  );
  assert.equal(Object.keys(await device.records()).length, 150);
});

test("text and money are accepted up to their limits, and the refusal names the limit", async () => {
  const device = await signUp(backend);
  const letters = (count) => "x".repeat(count);
  const cases = [
    ["Property", "title", 120, letters],
    ["Contact", "company", 300, letters],
    ["Activity", "text", 20_000, letters],
    ["Property", "purchasePrice", 1e10, Number],
  ];
  for (const [entity, field, limit, valueOf] of cases) {
    const ops = [limit, limit + 1].map((size) =>
      create(entity, { [field]: valueOf(size) }),
    );
    const [fitting, tooMuch] = (await device.push(ops)).body.results;
    assert.equal(fitting.status, 200);
    assert.match(
      tooMuch.error.fields[field],
      new RegExp(`at most ${limit}`, "i"),
    );
  }
});

test("a password has 8 to 256 characters", async () => {
  const withLength = (length) =>
    register(backend, newEmail(), "x".repeat(length));
  assertRefused(await withLength(7), 422, "invalid", /At least 8/);
  assertRefused(await withLength(257), 422, "invalid", /At most 256/);
  for (const length of [8, 256])
    assert.equal((await withLength(length)).status, 201);
});

test("a file announced as over 100 MiB is refused before it is sent", async () => {
  const { request, reply } = openUpload(backend, await signUp(backend), {
    "content-length": 2 * LIMITS.fileBytes,
  });
  assertRefused(await reply, 413, "too_large", /100 MiB/);
  request.destroy();
});

test("a file that turns out to be over 100 MiB is refused and not kept", async (t) => {
  const server = await ownServer(t);
  const { request, reply } = openUpload(server, await signUp(server));
  request.write(Buffer.alloc(LIMITS.fileBytes + 1));
  request.end("\r\n--edge--\r\n");
  assertRefused(await reply, 413, "too_large", /100 MiB/);
  assert.deepEqual(await scratchFiles(server), []);
});

test("ten failed sign-ins block that e-mail from that address, and no other", async (t) => {
  const server = await ownServer(t, { LIMIT_FAILED_SIGN_INS: "" });
  const [{ user }, other] = [await signUp(server), await signUp(server)];
  for (let attempt = 1; attempt <= 10; attempt++) {
    if (attempt === 10)
      assert.equal((await signIn(server, user.email)).status, 200);
    assert.equal(
      (await signIn(server, user.email.toUpperCase(), "wrong")).status,
      401,
    );
  }
  assertThrottled(
    await signIn(server, user.email),
    /10 failed sign-ins in 15 minutes/,
    900,
  );
  assert.equal((await signIn(server, other.user.email)).status, 200);

  const elsewhere = await call(server, "POST /auth/login", {
    json: { email: user.email, password: "wrong" },
    headers: { "x-forwarded-for": "203.0.113.7" },
  });
  assert.equal(elsewhere.status, 401);
});

test("registrations are limited by address, which only a trusted proxy may name", async (t) => {
  const server = await ownServer(t, {
    LIMIT_REGISTRATIONS: "1",
    TRUST_PROXY: "192.0.2.1",
  });
  await signUp(server);
  const reply = await call(server, "POST /auth/register", {
    json: { email: newEmail(), password: "long enough" },
    headers: { "x-forwarded-for": "203.0.113.7" },
  });
  assertThrottled(reply, /1 registrations/, 3600);
});

test("sync calls, uploads, downloads and lookups are limited for each user apart", async (t) => {
  const server = await ownServer(t, {
    LIMIT_SYNC_CALLS: "2",
    LIMIT_UPLOADS: "2",
    LIMIT_DOWNLOADS: "2",
    LIMIT_GEOCODINGS: "2",
  });
  const [busy, calm] = [await signUp(server), await signUp(server)];
  const photo = await picture();
  const calls = {
    "sync calls": (device) => device.pull(),
    uploads: (device) => device.upload(photo),
    downloads: (device) => device.download(randomUUID()),
    "address lookups": (device) => device.call("POST /geocode", { json: {} }),
  };
  for (const [what, send] of Object.entries(calls)) {
    for (const device of [busy, busy, calm])
      assert.notEqual((await send(device)).status, 429);
    assertThrottled(await send(busy), new RegExp(`2 ${what} a minute`), 60);
  }
});
