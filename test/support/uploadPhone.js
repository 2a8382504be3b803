// A phone that can be killed and started again, around the app's real workspace.
import { randomBytes } from "node:crypto";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createBlobTransport } from "../../app/src/services/api/blobTransport.js";
import { createFakeBackend } from "../../app/src/services/api/fake/index.js";
import { createHttpTransport } from "../../app/src/services/api/httpTransport.js";
import { memoryKeyValues, openDevice, registerAccount } from "./device.js";
import { newProperty, newViewing } from "./edits.js";
import { createFakeClock } from "./fakeClock.js";
import { createMemoryFiles, fakeFileTransport } from "./memoryFiles.js";
import { openSqliteConnection } from "./sqliteConnection.js";

export const never = () => new Promise(() => {});

/** The frame of a JPEG around random bytes. */
export const tinyJpeg = () =>
  Buffer.concat([
    Buffer.from("ffd8ffda0002", "hex"),
    Buffer.from(randomBytes(20).toString("hex")),
    Buffer.from("ffd9", "hex"),
  ]);

export const LOGIN_PAGE = {
  status: 200,
  headers: { "content-type": "text/html" },
  body: "<h1>Welcome to the hotel's Wi-Fi</h1>",
};

export const refusing = (status, code, message = code, headers = {}) => ({
  status,
  headers,
  body: { error: { code, message } },
});

/** One run of the app. Once it has ended, no call of it takes effect and none returns. */
function createLife() {
  const life = { isOver: false, stepsLeft: Infinity };
  life.over = new Promise((resolve) => {
    life.end = () => resolve(void (life.isOver = true));
  });
  life.step =
    (work) =>
    async (...args) => {
      if (life.stepsLeft-- <= 0) life.end();
      if (life.isOver) return never();
      const result = Promise.resolve(work(...args));
      await result.catch(() => {});
      return life.isOver ? never() : result;
    };
  life.steps = (object) =>
    new Proxy(object, {
      get: (target, method) =>
        typeof target[method] === "function"
          ? life.step((...args) => target[method](...args))
          : target[method],
    });
  return life;
}

/**
 * A signed-in phone with one viewing, talking to the real `server` or else to a fake `backend`. Set
 * `phone.meddle = (request, send) => reply` to stand between it and the server's file calls, and
 * `phone.meddleWithSync` for the others. `phone.posts` lists each upload's form and time.
 */
export async function startPhone({
  server,
  backend,
  tokens,
  encode,
  ...parts
} = {}) {
  const clock = createFakeClock();
  const files = createMemoryFiles({ encode });
  const database = openSqliteConnection();
  const keyValues = memoryKeyValues();
  backend ??= createFakeBackend({ clock });
  const transport = server
    ? createHttpTransport({ serverUrl: server.url })
    : backend.transport;
  const fileTransport = server
    ? createBlobTransport({ serverUrl: server.url, files })
    : fakeFileTransport(transport, files);
  tokens ??= await registerAccount(transport);
  const passOn = (request, send) => send(request);
  let life;

  function sendFile(request) {
    if (request.form) phone.posts.push({ ...request.form, at: clock.now() });
    return (phone.meddle ?? passOn)(request, fileTransport);
  }

  const phone = {
    backend,
    clock,
    files,
    tokens,
    transport,
    online: true,
    posts: [],

    /** Ends the app, if it runs, and opens it with only what was stored. */
    async restart() {
      life?.end();
      await database.execAsync("ROLLBACK").catch(() => {});
      const mine = (life = createLife());
      const device = await openDevice({
        tokens,
        online: phone.online,
        connection: mine.steps(database),
        keyValues: mine.steps(keyValues),
        files: mine.steps(files),
        transport: mine.step((request) =>
          (phone.meddleWithSync ?? passOn)(request, transport),
        ),
        fileTransport: mine.step(sendFile),
        clock: {
          now: clock.now,
          after: (ms, then) => clock.after(ms, () => mine.isOver || then()),
        },
        ...parts,
      });
      const { records, sync, uploads, cursor, credentials } = device;
      Object.assign(phone, { records, sync, uploads, cursor, credentials });
    },

    /** Kills the app after this many more calls to its database, files or network. */
    killAfter: (steps) => void (life.stepsLeft = steps),
    isDead: () => life.isOver,
    /** Waits for `work`, or for the app's death. */
    unlessKilled: (work) => Promise.race([work, life.over]),

    setOnline(online) {
      phone.online = online;
      phone.uploads.setOnline(online);
    },

    async newViewing() {
      const property = newProperty();
      const viewing = newViewing({ propertyId: property.id });
      await phone.records.save([property, viewing]);
      return { propertyId: property.id, viewingId: viewing.id };
    },

    take: (bytes = tinyJpeg(), facts) =>
      phone.uploads.add({
        viewingId: phone.viewingId,
        questionKey: "cellar",
        kind: "photo",
        uri: files.capture(bytes),
        ...facts,
      }),

    async takeMany(count) {
      const ids = [];
      while (ids.length < count) ids.push(await phone.take());
      return ids;
    },

    delete: (entity, id) =>
      phone.records.save([{ entity, id, fields: { deleted: true } }]),

    item: (id) => phone.uploads.list().find((item) => item.id === id),
    pendingIds: () => phone.uploads.list().map(({ id }) => id),
    /** What the fake backend holds, by id. */
    uploaded: () => backend.accountOf(tokens.user.email).files ?? new Map(),

    /** Lets time pass, and waits for what it sets off. */
    async wait(ms) {
      await clock.advance(ms);
      await phone.uploads.run();
    },
  };

  await phone.restart();
  return Object.assign(phone, await phone.newViewing());
}

/** Waits for work that is under way and never ends by itself. */
export async function until(condition) {
  const end = Date.now() + 10_000;
  while (!condition()) {
    if (Date.now() > end) throw new Error(`Still not true: ${condition}`);
    await nextTurn();
  }
}
