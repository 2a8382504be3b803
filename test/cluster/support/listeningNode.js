// A server process whose transcriber signs each text with its name, and logs what it was given.
import { appendFileSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { readSettings, startServer } from "../../../server/index.js";
import { textInWav } from "../../../server/test/support/samples.js";

const { NODE_NAME, HEARD_FILE, LISTEN_MS } = process.env;

const transcriber = {
  unavailableReason: null,
  async transcribe(file) {
    const line = `${NODE_NAME} heard ${textInWav(file)}`;
    appendFileSync(HEARD_FILE, `${line}\n`);
    await sleep(Number(LISTEN_MS));
    return line;
  },
  close() {},
};

const { url } = await startServer(readSettings(process.env), { transcriber });
console.log(url);
