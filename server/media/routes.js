import { pipeline } from "node:stream/promises";
import { z } from "zod";
import { idSchema } from "#core";
import { ApiError, notFound, parse } from "../http/errors.js";
import { MEDIA_KINDS } from "./fileTypes.js";
import { requireMedia, storeUpload } from "./library.js";
import { receiveUpload } from "./receiveUpload.js";

const uploadSchema = z.object({
  id: idSchema.optional(),
  viewingId: idSchema,
  kind: z.enum(MEDIA_KINDS, `Must be one of ${MEDIA_KINDS.join(", ")}`),
  size: z
    .string()
    .regex(/^\d+$/, "Must be a number of bytes")
    .transform(Number)
    .optional(),
  sha256: z.hash("sha256", "Must be 64 hex digits").toLowerCase().optional(),
});

const HUNG_UP = ["ERR_STREAM_PREMATURE_CLOSE", "ERR_STREAM_UNABLE_TO_PIPE"];

/** The one range that the client asks for. Any other form gets the whole file. */
function rangeOf(request, response, size) {
  const ranges = request.range(size, { combine: true });
  if (ranges === -1) {
    response.set("Content-Range", `bytes */${size}`);
    throw new ApiError(416, "bad_range", `The file has ${size} bytes.`);
  }
  return ranges?.type === "bytes" && ranges.length === 1
    ? ranges[0]
    : undefined;
}

export function mediaRoutes(router, services) {
  const { db, storage, scratch, sessions, limits, log } = services;

  router.post(
    "/media",
    sessions.signedIn,
    limits.uploads,
    async (request, response) => {
      const { created, stored, transcriptState } = await scratch.withFile(
        async (path) => {
          const { fields, file } = await receiveUpload(request, response, path);
          const checked = parse(uploadSchema, fields);
          return storeUpload(services, request.user.id, checked, file);
        },
      );
      const { id, remoteKey, size, sha256 } = stored;
      response
        .status(created ? 201 : 200)
        .json({ id, remoteKey, size, sha256, transcriptState });
    },
  );

  router.get(
    "/media/:id/file",
    sessions.signedIn,
    limits.downloads,
    async (request, response) => {
      const { file } = await requireMedia(
        db,
        request.user.id,
        request.params.id,
      );
      const { remoteKey, contentType, size } = file;
      const range = rangeOf(request, response, size);
      const bytes = await storage.read(remoteKey, range);
      if (!bytes) {
        log.error({ remoteKey }, "A stored file is missing");
        throw notFound("The server has lost this file.");
      }

      const { start, end } = range ?? { start: 0, end: size - 1 };
      response.status(range ? 206 : 200).set({
        "Content-Type": contentType,
        "Content-Length": end - start + 1,
        "Accept-Ranges": "bytes",
        "Cache-Control": "no-store, no-transform",
      });
      if (range) response.set("Content-Range", `bytes ${start}-${end}/${size}`);
      await pipeline(bytes, response).catch((error) => {
        bytes.destroy();
        // Players hang up as soon as they have enough.
        if (!HUNG_UP.includes(error.code)) throw error;
      });
    },
  );
}
