import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { promisify } from "node:util";
import multer from "multer";
import { LIMITS } from "#core";
import { ApiError, inMiB, invalid, tooLarge } from "../http/errors.js";

const ROOM_FOR_FIELDS = 64 * 1024;

const fileTooLarge = () =>
  tooLarge(`A file may be at most ${inMiB(LIMITS.fileBytes)}.`);

async function saveAndHash(stream, path) {
  const hash = createHash("sha256");
  const target = createWriteStream(path, { mode: 0o600 });
  const closed = new Promise((resolve) => target.on("close", resolve));
  stream.on("data", (chunk) => hash.update(chunk));
  try {
    await pipeline(stream, target);
  } finally {
    // Or a file that is still being opened could appear after it was cleared away.
    await closed;
  }
  return { size: target.bytesWritten, sha256: hash.digest("hex") };
}

function refusalFor(error) {
  // Our own disk failing is no fault of the request.
  if (error.syscall === "open" || error.syscall === "write") return error;
  if (error.code === "LIMIT_FILE_SIZE") return fileTooLarge();
  if (error instanceof multer.MulterError)
    return invalid({ [error.field ?? "file"]: error.message });
  const message = "The upload was cut short or is not a multipart form.";
  return new ApiError(400, "bad_request", message);
}

/** Streams a form's file to `path`, and gives `{ fields, file: { path, size, sha256 } }`. */
export async function receiveUpload(request, response, path) {
  if (request.get("Content-Length") > LIMITS.fileBytes + ROOM_FOR_FIELDS)
    throw fileTooLarge();

  let saving;
  let source;
  const readForm = multer({
    limits: {
      fileSize: LIMITS.fileBytes,
      files: 1,
      fields: 20,
      fieldSize: 1024,
      fieldNestingDepth: 0,
    },
    storage: {
      _handleFile(_request, { stream }, done) {
        source = stream;
        saving = saveAndHash(stream, path);
        saving.then((saved) => done(null, saved), done);
      },
      _removeFile: (_request, _file, done) => done(null),
    },
  }).single("file");

  try {
    await promisify(readForm)(request, response);
  } catch (error) {
    source?.destroy();
    await saving?.catch(() => {});
    throw refusalFor(error);
  }
  if (!saving) throw invalid({ file: "Required, in a multipart form" });
  return { fields: request.body, file: { path, ...(await saving) } };
}
