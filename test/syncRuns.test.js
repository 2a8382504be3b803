// When sync runs, how long it waits, and what it does about tokens.
import assert from "node:assert/strict";
import { test } from "node:test";
import { networkError } from "../app/src/services/api/ApiError.js";
import { createFakeBackend } from "../app/src/services/api/fake/index.js";
import { createHttpTransport } from "../app/src/services/api/httpTransport.js";
import { serveOnLoopback } from "../server/test/support/loopback.js";
import { changing } from "./support/edits.js";
import { createFakeClock } from "./support/fakeClock.js";
import { answerWith, syncAll, twoDevices } from "./support/syncDevices.js";

const [PUSH, PULL, REFRESH] = ["/sync/push", "/sync/pull", "/auth/refresh"];

async function onFake() {
  const backend = createFakeBackend();
  return { backend, ...(await twoDevices(backend.transport)) };
}

/** Asserts that the next request leaves after exactly `ms`. */
async function assertWaits({ clock, requests }, ms) {
  const { length } = requests;
  await clock.advance(ms - 1);
  assert.equal(requests.length, length, `A request left before ${ms} ms`);
  await clock.advance(1);
  assert.ok(requests.length > length, `No request left at ${ms} ms`);
}

test("a run starts 2 s after a write, however steadily the person types, and pushes before it pulls", async () => {
  const { phone, unit } = await onFake();
  await phone.save(changing(unit, { area: 6 }));
  await phone.clock.advance(1500);
  await phone.save(changing(unit, { area: 61 }));
  await assertWaits(phone, 500);
  assert.deepEqual(phone.paths(), [PUSH, PULL]);
  assert.deepEqual(phone.batchSizes(), [1]);
});

test("saving the values that are there sends nothing", async () => {
  const { phone, unit } = await onFake();
  await phone.save(unit);
  await syncAll(phone);
  assert.deepEqual(phone.paths(), [PULL]);
});

test("calls during a run share one run after it", async () => {
  const { phone } = await onFake();
  let later;
  phone.intercept(PULL, async (deliver) => {
    later = [phone.sync.run(), phone.sync.run(), phone.sync.run()];
    await phone.clock.advance(0);
    assert.deepEqual(phone.paths(), [PULL]);
    return deliver();
  });
  const errors = [];
  phone.sync.events.on("status", ({ error }) => error && errors.push(error));
  await phone.sync.run();
  await Promise.all(later);
  assert.deepEqual([phone.paths(), errors], [[PULL, PULL], []]);
});

test("an idle app asks each minute, and a closed one never", async () => {
  const { phone } = await onFake();
  await assertWaits(phone, 60_000);
  await phone.close();
  await phone.clock.advance(600_000);
  assert.deepEqual(phone.paths(), [PULL]);
});

test("a server that is down is tried after 3, 10, 30 and 60 s, and gets the edit when it is back", async () => {
  const { backend, phone, unit } = await onFake();
  backend.failure = "network";
  await phone.save(changing(unit, { area: 61 }));
  for (const seconds of [2, 3, 10, 30, 60])
    await assertWaits(phone, seconds * 1000);
  assert.equal((await phone.sync.status()).pending, 1);

  backend.failure = null;
  await assertWaits(phone, 60_000);
  const { pending, error, lastSyncAt } = await phone.sync.status();
  assert.deepEqual([pending, error], [0, null]);
  assert.equal(Date.parse(lastSyncAt), phone.clock.now());
});

test("a 429 is waited out for as long as it asks, up to an hour", async () => {
  const { phone } = await onFake();
  for (const [asked, ms] of [
    ["45", 45_000],
    ["99999999", 3_600_000],
  ]) {
    phone.intercept(PULL, answerWith(429, "", { "retry-after": asked }));
    await phone.failToSync();
    await assertWaits(phone, ms);
  }
});

test("three requests that get 401 at once share one refresh", async () => {
  const { backend, phone } = await onFake();
  backend.expireTokens();
  await Promise.all([1, 2, 3].map(() => phone.client.pull({})));
  assert.equal(phone.paths().filter((path) => path === REFRESH).length, 1);
});

test("an expired token does not end the sign-in while the refresh cannot get through", async () => {
  const { backend, phone } = await onFake();
  backend.expireTokens();
  const offline = () => Promise.reject(networkError());
  for (const failure of [offline, answerWith(503), answerWith(401)]) {
    phone.intercept(REFRESH, failure);
    await phone.failToSync();
  }
  await syncAll(phone);
  assert.equal(phone.credentials.hasExpired, false);
});

test("a refused refresh ends the sign-in, and keeps unsent work", async () => {
  const { phone, unit, tokens } = await onFake();
  await phone.save(changing(unit, { area: 61 }));
  await phone.client.logout(tokens.refreshToken);
  assert.equal((await phone.failToSync()).code, "signed_out");
  assert.equal(phone.credentials.hasExpired, true);
  assert.deepEqual(await phone.outbox.counts(), { pending: 1, failed: 0 });
});

test("a request that hangs ends after 30 s, and a large push is given time to drain", async (t) => {
  let arrived;
  const silent = await serveOnLoopback((request) =>
    request.resume().on("end", arrived),
  );
  t.after(silent.close);

  for (const [json, patienceMs] of [
    [undefined, 30_000],
    ["x".repeat(239_998), 90_000],
  ]) {
    const clock = createFakeClock();
    const transport = createHttpTransport({ serverUrl: silent.url, clock });
    const ending = transport({ method: "POST", path: PUSH, json }).catch(
      ({ code }) => code,
    );
    await new Promise((resolve) => (arrived = resolve));
    await clock.advance(patienceMs - 1);
    assert.equal(await Promise.race([ending, "waiting"]), "waiting");
    await clock.advance(1);
    assert.equal(await ending, "network");
  }
});
