import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient } from "../app/src/services/api/client.js";
import { createFakeBackend } from "../app/src/services/api/fake/index.js";
import { memoryCredentials, registerAccount } from "./support/device.js";

test("a 401 that arrives after another call's token has expired too does not sign out", async () => {
  const backend = createFakeBackend();
  const credentials = memoryCredentials(
    await registerAccount(backend.transport),
  );
  let wake;
  const suspension = new Promise((resolve) => (wake = resolve));
  const client = createClient({
    credentials,
    async transport(request) {
      const reply = await backend.transport(request);
      if (request.path === "/map") await suspension;
      return reply;
    },
  });

  backend.expireTokens();
  const suspended = client.mapLinks({ lat: 1, lng: 2 });
  await client.pull({});
  backend.expireTokens();
  wake();

  assert.match((await suspended).streetViewUrl, /1,2/);
  assert.equal(credentials.hasExpired, false);
});
