// The two calls that carry a file. They go through a `fileTransport`, which takes a transport's
// request with `signal` and `onProgress(share)`. An upload adds `form` and the name of its `file`;
// a download's body is its bytes.
import { ApiError, networkError } from "./ApiError.js";
import { REPLIES } from "./replies.js";
import { createStallGuard } from "./stallGuard.js";

const STALL_MS = 60_000;

// It ends the wait itself, since a cancelled native transfer does not always report back.
const guarded =
  ({ fileTransport, clock, signal, onProgress }) =>
  (request) =>
    new Promise((resolve, reject) => {
      if (signal?.aborted) throw networkError();
      const guard = createStallGuard(clock, STALL_MS, signal);
      guard.signal.addEventListener("abort", () => {
        guard.end();
        reject(new ApiError("network", "The connection stalled."));
      });
      fileTransport({
        ...request,
        signal: guard.signal,
        onProgress(share) {
          guard.progressed();
          if (!guard.signal.aborted) onProgress?.(share);
        },
      })
        .finally(guard.end)
        .then(resolve, reject);
    });

const isWholeFile = ({ headers, body }) =>
  /^(image|audio)\//.test(headers["content-type"]) &&
  body.length === Number(headers["content-length"] ?? body.length);

// A login page answers 200 too, and must not be kept as a photo.
const refusingOtherContent = (send) => async (request) => {
  const reply = await send(request);
  return reply.status !== 200 || isWholeFile(reply)
    ? reply
    : { ...reply, body: null };
};

/** Their `options` are `{ fileTransport, clock, signal, onProgress }`. */
export const fileCalls = (call) => ({
  /** Resolves only on a reply that echoes the id, the size and the SHA-256. */
  async upload({ id, viewingId, kind, size, sha256, localUri }, options) {
    const form = { id, viewingId, kind, size: String(size), sha256 };
    const request = { method: "POST", path: "/media", form, file: localUri };
    const reply = await call(request, REPLIES.upload, guarded(options));
    if (reply.id !== id || reply.size !== size || reply.sha256 !== sha256) {
      throw new ApiError(
        "unexpected_reply",
        "The server's receipt does not match the file.",
      );
    }
    return reply;
  },

  download: (mediaId, options) =>
    call(
      { method: "GET", path: `/media/${mediaId}/file` },
      REPLIES.bytes,
      refusingOtherContent(guarded(options)),
    ),
});
