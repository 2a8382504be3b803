import axios from "axios";
import { systemClock } from "../clock.js";
import { networkError } from "./ApiError.js";
import { createStallGuard } from "./stallGuard.js";

// Android's HTTP has no time-out of its own.
const STALL_MS = 30_000;
// A body counts as sent once the system has buffered it, and may then drain at 32 kbit/s.
const SLOWEST_BYTES_PER_MS = 4;

const JSON_TYPE = { "content-type": "application/json" };

export function createHttpTransport({ serverUrl, clock = systemClock }) {
  return async function send({ method, path, query, json, headers }) {
    const body = JSON.stringify(json);
    const drainMs = (body?.length ?? 0) / SLOWEST_BYTES_PER_MS;
    const guard = createStallGuard(clock, STALL_MS + drainMs);
    try {
      const response = await axios.request({
        method,
        url: serverUrl + path,
        params: query,
        data: body,
        // Left to itself, axios would parse the text again to see whether it is JSON.
        transformRequest: [],
        headers: { ...headers, ...(body && JSON_TYPE) },
        signal: guard.signal,
        onUploadProgress: guard.progressed,
        onDownloadProgress: guard.progressed,
        validateStatus: null,
      });
      return {
        status: response.status,
        headers: response.headers,
        body: response.data,
      };
    } catch (error) {
      throw networkError(error);
    } finally {
      guard.end();
    }
  };
}
