// The speech process. It answers {filePath} with {text} or {error}, and sends {} as it makes progress.
import { statSync } from "node:fs";
import path from "node:path";
import { readAudio } from "./audio.js";
import { DECODER, ENCODER } from "./modelFiles.js";
import { transcribeAudio } from "./transcript.js";
import { startWatchdog } from "./watchdog.js";

const [directory] = process.argv.slice(2);

const weightBytes = [ENCODER, DECODER]
  .map((file) => statSync(path.join(directory, file)).size)
  .reduce((a, b) => a + b);
startWatchdog({ maxBytes: 2 ** 31 + 4 * weightBytes });

// Ctrl-C and service managers signal the whole group. Dying first would look like a failed note.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});

let whisper;

// The model is loaded late, so that a silent or broken note costs next to nothing.
async function listen(samples, options) {
  whisper ??= await (await import("./whisper.js")).loadWhisper(directory);
  const heard = await whisper.listen(samples, options);
  process.send({});
  return heard;
}

process.on("message", async ({ filePath }) => {
  try {
    const samples = await readAudio(filePath);
    process.send({ text: await transcribeAudio(samples, listen) });
  } catch (error) {
    process.send({ error: error.message });
  }
});
