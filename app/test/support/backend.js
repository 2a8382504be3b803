import { networkError } from "../../src/services/api/ApiError";
import { createFakeBackend } from "../../src/services/api/fake";
import { hasNetwork } from "./phone/network";

/** The fake that the app talks to in place of HTTP. Each test has a new one. */
export let backend;

export const createHttpTransport = () => (request) =>
  hasNetwork() ? backend.transport(request) : Promise.reject(networkError());

beforeEach(() => {
  backend = createFakeBackend();
});
