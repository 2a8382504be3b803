import { ApiError } from "../http/errors.js";
import { requireMedia } from "../media/library.js";
import { retryTranscript } from "./transcripts.js";

const replyFor = ({ transcriptState, transcript }) => ({
  state: transcriptState,
  text: transcript ?? null,
});

export function transcriptRoutes(router, services) {
  const { db, sessions, limits } = services;
  const mediaOf = (request) =>
    requireMedia(db, request.user.id, request.params.id);

  router.post(
    "/media/:id/transcribe",
    sessions.signedIn,
    limits.uploads,
    async (request, response) => {
      const { file } = await mediaOf(request);
      if (file.kind !== "voice")
        throw new ApiError(422, "not_voice", "This is not a voice note.");
      const reply = replyFor(await retryTranscript(services, file));
      response.status(reply.state === "done" ? 200 : 202).json(reply);
    },
  );

  router.get(
    "/media/:id/transcript",
    sessions.signedIn,
    limits.downloads,
    async (request, response) => {
      response.json(replyFor((await mediaOf(request)).record));
    },
  );
}
