// A plain HTTP client, written from the contract and independent of the app's.
import assert from "node:assert/strict";
import { createHash, randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { setTimeout as sleep } from "node:timers/promises";

export const PASSWORD = "correct horse battery";

export const sha256Of = (bytes) =>
  createHash("sha256").update(bytes).digest("hex");

/** `route` is like "POST /auth/login". Gives `{ status, headers, body }`, the body as JSON or bytes. */
export async function call(server, route, options = {}) {
  const { token, json, body = JSON.stringify(json), headers } = options;
  const [method, path] = route.split(" ");
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(json !== undefined && { "content-type": "application/json" }),
      ...headers,
    },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get("content-type")?.includes("/json");
  return {
    status: response.status,
    headers: response.headers,
    body: isJson && bytes.length > 0 ? JSON.parse(bytes) : bytes,
  };
}

/** A field that is given as undefined is left out. */
export function uploadForm(bytes, fields = {}) {
  const form = new FormData();
  const all = {
    id: randomUUID(),
    viewingId: randomUUID(),
    kind: "photo",
    size: bytes.length,
    sha256: sha256Of(bytes),
    ...fields,
  };
  for (const [name, value] of Object.entries(all))
    if (value !== undefined) form.set(name, value);
  form.set("file", new Blob([bytes]), "capture");
  return form;
}

/** Sends the first half of an upload, and leaves it to the test to `finish` or `abort` it. */
async function beginUpload(server, token, form) {
  const encoded = new Response(form);
  const body = Buffer.from(await encoded.arrayBuffer());
  const request = http.request(`${server.url}/media`, {
    method: "POST",
    agent: false,
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": encoded.headers.get("content-type"),
      "content-length": body.length,
    },
  });
  request.on("error", () => {});
  const half = body.length >> 1;
  request.write(body.subarray(0, half));
  return {
    abort: () => request.destroy(),
    async finish() {
      request.end(body.subarray(half));
      const [response] = await once(request, "response");
      response.resume();
      return response.statusCode;
    },
  };
}

/** A signed-in device. `on(server)` is the same sign-in talking to another address. */
export function deviceWith(server, tokens) {
  const send = (route, options) =>
    call(server, route, { token: tokens.token, ...options });
  const marked = (mark) => mark && { "x-sync-mark": mark };
  const push = (ops, mark) =>
    send("POST /sync/push", { json: { ops }, headers: marked(mark) });
  const pull = (query, mark) =>
    send(`GET /sync/pull?${new URLSearchParams(query)}`, {
      headers: marked(mark),
    });

  async function records() {
    const byId = {};
    for (let page = { nextSince: "", hasMore: true }; page.hasMore;) {
      page = (await pull({ since: page.nextSince })).body;
      for (const record of page.records) byId[record.id] = record;
    }
    return byId;
  }

  return {
    ...tokens,
    call: send,
    push,
    pull,
    /** Every record of the account, by id. */
    records,
    record: async (id) => (await records())[id],
    /** Pushes ops that must all be accepted, and gives the mark. */
    async save(...ops) {
      const { status, body } = await push(ops);
      assert.equal(status, 200);
      assert.deepEqual(
        body.results.filter((result) => result.status !== 200),
        [],
      );
      return body.mark;
    },
    upload: (bytes, fields) =>
      send("POST /media", { body: uploadForm(bytes, fields) }),
    beginUpload: (bytes, fields) =>
      beginUpload(server, tokens.token, uploadForm(bytes, fields)),
    download: (id, headers) => send(`GET /media/${id}/file`, { headers }),
    transcript: async (id) => (await send(`GET /media/${id}/transcript`)).body,
    on: (other) => deviceWith(other, tokens),
  };
}

export const newEmail = () => `${randomUUID()}@example.com`;

export const register = (server, email = newEmail(), password = PASSWORD) =>
  call(server, "POST /auth/register", { json: { email, password } });

export const signIn = (server, email, password = PASSWORD) =>
  call(server, "POST /auth/login", { json: { email, password } });

export const refresh = (server, { refreshToken }) =>
  call(server, "POST /auth/refresh", { json: { refreshToken } });

export async function signUp(server, email) {
  const { status, body } = await register(server, email);
  assert.equal(status, 201);
  return deviceWith(server, body);
}

export function assertRefused({ status, body }, wanted, code, message = /./) {
  assert.deepEqual([status, body.error?.code], [wanted, code]);
  assert.match(body.error.message, message);
}

/** Waits until `check` gives something truthy, and gives that. */
export async function eventually(check, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    assert.ok(Date.now() < deadline, `Never became true: ${check}`);
    await sleep(15);
  }
}
