import { after, before } from "node:test";
import { startTestServer } from "./testServer.js";

/** Several servers as one, each request going to the next, as behind a load balancer. */
export function inRotation(servers) {
  let turn = 0;
  return {
    env: servers[0].env,
    get url() {
      return servers[turn++ % servers.length].url;
    },
  };
}

/**
 * A server with the usual settings for all tests of a file. Under `npm run test:cluster` it is that
 * run's two processes.
 */
export function sharedBackend() {
  if (process.env.TEST_NODES)
    return inRotation(JSON.parse(process.env.TEST_NODES));
  const backend = {};
  before(async () => Object.assign(backend, await startTestServer()));
  after(() => backend.close());
  return backend;
}

/** A server of one test's own. */
export async function ownServer(t, env, options) {
  const server = await startTestServer(env, options);
  t.after(() => server.close());
  return server;
}

/** A server clock that a test can put forward. */
export function movableClock() {
  let ahead = 0;
  return { now: () => Date.now() + ahead, advance: (ms) => (ahead += ms) };
}

/** Collects what a server logs. */
export function logRecorder() {
  const recorder = { text: "", write: (line) => (recorder.text += line) };
  return recorder;
}
