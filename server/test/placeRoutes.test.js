import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, call, signUp } from "./support/api.js";
import { ownServer, sharedBackend } from "./support/backend.js";
import { serveOnLoopback } from "./support/loopback.js";
import { startTileServer } from "./support/tileServer.js";

const backend = sharedBackend();

const MAP = "GET /map?lat=47.139&lng=9.522";
const geocode = (device, json) => device.call("POST /geocode", { json });

async function serverWithTiles(t, options) {
  const tiles = await startTileServer(options);
  t.after(tiles.close);
  return ownServer(t, { MAP_TILE_URL: tiles.tileUrl });
}

test("a town is found with no set-up, and an unknown or malformed address is refused", async () => {
  const device = await signUp(backend);
  const { lat, lng, precision } = (
    await geocode(device, { city: "Vaduz", country: " li" })
  ).body;
  assert.deepEqual(
    [lat.toFixed(1), lng.toFixed(1), precision],
    ["47.1", "9.5", "town"],
  );
  assertRefused(
    await geocode(device, { city: "Xyzzyburg", country: "" }),
    404,
    "address_not_found",
  );
  assertRefused(
    await geocode(device, { city: "Vaduz", country: "Liechtenstein" }),
    422,
    "invalid",
    /^country/,
  );
});

test("a geocoder that is down gives 503, not 'not found'", async (t) => {
  const nominatim = await serveOnLoopback((_request, response) =>
    response.writeHead(500).end(),
  );
  t.after(nominatim.close);
  const device = await signUp(
    await ownServer(t, { GEOCODER_URL: nominatim.url }),
  );
  assertRefused(
    await geocode(device, { street: "Städtle", city: "Vaduz" }),
    503,
    "unavailable",
  );
});

test("with tiles off there is a street view and no picture, for sound coordinates only", async () => {
  const device = await signUp(backend);
  const { staticMapUrl, streetViewUrl } = (await device.call(MAP)).body;
  assert.equal(staticMapUrl, null);
  assert.match(streetViewUrl, /47\.139.*9\.522/);
  for (const query of [
    "lat=91&lng=0",
    "lat=&lng=0",
    "lat=north&lng=0",
    "lng=0",
  ])
    assertRefused(
      await device.call(`GET /map?${query}`),
      422,
      "invalid",
      /^lat/,
    );
});

test("the map's address gives a picture without a token, also after a restart, but not for another place", async (t) => {
  const server = await serverWithTiles(t);
  const { staticMapUrl } = (await (await signUp(server)).call(MAP)).body;
  await server.restart();
  const picture = await call({ url: staticMapUrl }, "GET ");
  assert.equal(picture.headers.get("content-type"), "image/png");
  assert.equal(picture.body.toString("latin1", 1, 4), "PNG");
  assertRefused(
    await call({ url: staticMapUrl.replace("47.139", "48.139") }, "GET "),
    404,
    "not_found",
  );
});

test("behind a proxy the map's address is the public one", async (t) => {
  const device = await signUp(await serverWithTiles(t));
  const headers = {
    "x-forwarded-proto": "https",
    "x-forwarded-host": "crm.example.com",
  };
  const { body } = await device.call(MAP, { headers });
  assert.match(
    body.staticMapUrl,
    /^https:\/\/crm\.example\.com\/map\/picture\?/,
  );
});

test("a tile provider that is down gives 503", async (t) => {
  const server = await serverWithTiles(t, {
    answer: () => ({ status: 500, body: "" }),
  });
  const { staticMapUrl } = (await (await signUp(server)).call(MAP)).body;
  assertRefused(await call({ url: staticMapUrl }, "GET "), 503, "unavailable");
});
