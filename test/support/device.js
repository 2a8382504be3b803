import { randomUUID } from "node:crypto";
import { createBlobTransport } from "../../app/src/services/api/blobTransport.js";
import { createClient } from "../../app/src/services/api/client.js";
import { openWorkspace } from "../../app/src/services/workspace.js";
import { createFakeClock } from "./fakeClock.js";
import { createMemoryFiles, fakeFileTransport } from "./memoryFiles.js";
import { openSqliteConnection } from "./sqliteConnection.js";

export function memoryKeyValues() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export const newLogin = () => ({
  email: `${randomUUID()}@example.com`,
  password: "correct horse",
});

export const registerAccount = (transport, login = newLogin()) =>
  createClient({ transport }).register(login);

export function memoryCredentials(initial) {
  let tokens = initial;
  const credentials = {
    hasExpired: false,
    tokens: () => tokens,
    renewed: (renewed) => void (tokens = renewed),
    expired: () => void (credentials.hasExpired = true),
  };
  return credentials;
}

/**
 * The app's real workspace under Node, signed in with `tokens`. Its files go to the real server at
 * `serverUrl`, or else through `transport` to the fake.
 */
export async function openDevice({
  transport,
  tokens,
  path,
  keyValues = memoryKeyValues(),
  clock = createFakeClock(),
  files = createMemoryFiles(),
  serverUrl,
  fileTransport = serverUrl
    ? createBlobTransport({ serverUrl, files })
    : fakeFileTransport(transport, files),
  connection = openSqliteConnection(path),
  ...parts
}) {
  const credentials = memoryCredentials(tokens);
  const client = createClient({ transport, credentials });
  const workspace = await openWorkspace({
    connection,
    client,
    keyValues,
    clock,
    files,
    fileTransport,
    ...parts,
  });
  return { ...workspace, credentials, clock, files, fileTransport };
}
