import axios from "axios";
import { systemClock } from "../clock.js";
import { networkError } from "./ApiError.js";
import { createStallGuard } from "./stallGuard.js";

// Android's HTTP has no time-out of its own.
const STALL_MS = 30_000;

export function createHttpTransport({ serverUrl, clock = systemClock }) {
  return async function send({ method, path, query, json, headers }) {
    const guard = createStallGuard(clock, STALL_MS);
    try {
      const response = await axios.request({
        method,
        url: serverUrl + path,
        params: query,
        data: json,
        headers,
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
