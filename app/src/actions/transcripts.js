import { systemClock } from "../services/clock";
import { currentWorkspace } from "../services/session";

// A short note takes seconds and a long one many minutes, so the polls thin out.
const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 10_000;
const SLOWDOWN = 1.15;

/**
 * Polls an uploaded note's transcript while it is pending; with `request`, it asks for one first.
 * Calls `onEnd({ state, text })` once. Returns a function that stops it.
 */
export const followTranscript =
  (mediaId, { request, onEnd }) =>
  () => {
    const { client, sync } = currentWorkspace();
    let stopped = false;
    let cancelWait;

    async function ask(call, waitMs) {
      const reply = await call(mediaId).catch(() => ({ state: "failed" }));
      if (stopped) return;
      if (reply.state === "pending") {
        const nextWaitMs = Math.min(waitMs * SLOWDOWN, LONGEST_WAIT_MS);
        cancelWait = systemClock.after(waitMs, () =>
          ask(client.transcript, nextWaitMs),
        );
        return;
      }
      onEnd(reply);
      // The server has written the result into the Media record, and this stores it here.
      sync.run();
    }

    ask(request ? client.transcribe : client.transcript, FIRST_WAIT_MS);
    return () => {
      stopped = true;
      cancelWait?.();
    };
  };
