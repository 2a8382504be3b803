import { afterFailedAttempt } from "@acquisition-crm/core";
import { refusal } from "./pending.js";

const PROGRESS_STEP = 0.05;

// A proxy's own 413 has no words that could be shown.
const TOO_LARGE = "The server does not take a file this large.";

/** What a failed try does to its item. Only a try that `counts` moves the schedule. */
export function afterFailure(item, error, { counts, now }) {
  const { status, code = "device", message } = error;
  if (status === 413 || status === 415)
    return refusal(
      status === 413 && code !== "too_large" ? TOO_LARGE : message,
    );
  return {
    ...(counts && afterFailedAttempt(item, now)),
    errorCode: code,
    error: message,
  };
}

/** Gives `send(item, signal)`: one try, which ends in a confirmation, a mended item or an error. */
export function createSend(parts) {
  const { client, fileTransport, files, clock } = parts;
  const { table, pending, preparer, events } = parts;

  return async function send(item, signal) {
    const { id, capturedUri, localUri } = item;
    if (!(await preparer.verify(item))) return;

    let shown = 0;
    function onProgress(share) {
      if (Math.abs(share - shown) < PROGRESS_STEP) return;
      shown = share;
      events.emit("progress", { id, share });
    }
    await client.upload(item, { fileTransport, clock, signal, onProgress });

    const confirmed = { uploadState: "uploaded", errorCode: null, error: null };
    await table.update(id, confirmed);
    pending.remove(id, "uploaded");
    // The next start removes a capture that is left over.
    if (capturedUri !== localUri)
      await files.remove(capturedUri).catch(() => {});
  };
}
