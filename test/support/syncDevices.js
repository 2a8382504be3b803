import assert from "node:assert/strict";
import { networkError } from "../../app/src/services/api/ApiError.js";
import { openDevice, registerAccount } from "./device.js";
import { newProperty, newUnit } from "./edits.js";

/**
 * A device whose requests are listed in `requests`. `intercept(path, handle)` gives the next
 * request for that path to `handle(deliver, request)`, which returns the reply.
 */
export async function watchedDevice({ transport, ...options }) {
  const requests = [];
  const handlers = [];
  const device = await openDevice({
    ...options,
    async transport(request) {
      requests.push(request);
      const deliver = () => transport(request);
      const index = handlers.findIndex(({ path }) => path === request.path);
      if (index < 0) return deliver();
      return handlers.splice(index, 1)[0].handle(deliver, request);
    },
  });

  return {
    ...device,
    requests,
    paths: () => requests.map(({ path }) => path),
    batchSizes: () => requests.flatMap(({ json }) => json?.ops?.length ?? []),
    intercept: (path, handle) => void handlers.push({ path, handle }),
    save: (...edits) => device.records.save(edits),
    shows: ({ entity, id }) => device.records.get(entity, id),
    /** Runs a sync that must fail, and gives its error. */
    async failToSync() {
      await device.sync.run();
      const { error } = await device.sync.status();
      assert.ok(error, "The run did not fail");
      return error;
    },
  };
}

/** Runs each device's sync in turn. Each must succeed. */
export async function syncAll(...devices) {
  for (const { sync } of devices) {
    await sync.run();
    assert.equal((await sync.status()).error, null);
  }
}

/** Two devices of a new account, which both have a property with one unit. */
export async function twoDevices(transport, options) {
  const tokens = await registerAccount(transport);
  const [phone, tablet] = [
    await watchedDevice({ transport, tokens, ...options }),
    await watchedDevice({ transport, tokens }),
  ];
  const property = newProperty();
  const unit = newUnit({ propertyId: property.id });
  await phone.save(property, unit);
  await syncAll(phone, tablet);
  for (const { requests } of [phone, tablet]) requests.length = 0;
  return { phone, tablet, property, unit, tokens };
}

export const newUnits = (count, { id }) =>
  Array.from({ length: count }, () => newUnit({ propertyId: id }));

export const loseReply = (deliver) =>
  deliver().then(() => Promise.reject(networkError()));

export const answerWith =
  (status, body = "<html>…</html>", headers = {}) =>
  () => ({ status, headers, body });
