// A push may tell its device which of the server's changes are merely its own.
import assert from "node:assert/strict";
import { after, test } from "node:test";
import { changing } from "./support/edits.js";
import { startRestorableServer } from "./support/restorableServer.js";
import { newUnits, syncAll, twoDevices } from "./support/syncDevices.js";

const { transport, close } = await startRestorableServer();
after(close);

/** Syncs, and gives the `echo` of the device's next push. */
async function echoOfPush(device) {
  let echo;
  device.intercept("/sync/push", async (deliver) => {
    const reply = await deliver();
    ({ echo } = reply.body);
    return reply;
  });
  await syncAll(device);
  return echo;
}

test("the echo of a push runs from the cursor before it to the cursor after it", async () => {
  const { phone, property, unit } = await twoDevices(transport);
  const { since } = phone.cursor.get();
  await phone.save(changing(unit, { area: 61 }), ...newUnits(2, property));
  const echo = await echoOfPush(phone);
  assert.deepEqual(echo, { since, nextSince: phone.cursor.get().since });
});

test("a push that meets another device's edit, or is cascaded, has no echo", async () => {
  const { phone, tablet, property, unit } = await twoDevices(transport);
  await tablet.save(changing(unit, { currentRent: 800 }));
  await syncAll(tablet);
  await phone.save(changing(unit, { area: 61 }));
  assert.equal(await echoOfPush(phone), undefined);

  await phone.save(changing(property, { deleted: true }));
  await syncAll(phone);
  await tablet.save(...newUnits(1, property));
  assert.equal(await echoOfPush(tablet), undefined);
});

test("a device that is behind still pulls what came before its own push", async () => {
  const { phone, tablet, property, unit } = await twoDevices(transport);
  await tablet.save(changing(unit, { currentRent: 800 }));
  await syncAll(tablet);
  await phone.save(changing(property, { plotArea: 600 }));
  assert.ok(await echoOfPush(phone));
  assert.equal((await phone.shows(unit)).currentRent, 800);
});

test("a device that is up to date does not pull back what it has pushed", async (t) => {
  const { phone, property } = await twoDevices(transport);
  const storePulled = t.mock.method(phone.records, "storePulled");
  await phone.save(...newUnits(600, property));
  await syncAll(phone);
  assert.equal(storePulled.mock.callCount(), 0);
});
