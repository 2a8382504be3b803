import fs from "node:fs/promises";
import path from "node:path";
import { SingleBar } from "cli-progress";
import Database from "libsql";
import { indexFile, SCHEMA } from "../addressIndex.js";
import { buildIndex } from "./buildIndex.js";
import { checkExtract } from "./extractFile.js";
import { stageExtract } from "./stageExtract.js";

const WORK_PREFIX = "address-import-";
const STEPS = 5;

/** `next(name)` starts a step and gives a function that takes how much of `total` is done. */
function startProgress(stream) {
  const bar = new SingleBar({
    format: "{bar} {percentage}% {step}",
    stream,
    noTTYOutput: true,
    notTTYSchedule: 10_000,
  });
  let step = -1;
  bar.start(STEPS, 0, { step: "Starting" });
  return {
    next: (total) => (name) => {
      bar.update(++step, { step: name });
      // The next step may not give the bar's timer a turn for a while.
      bar.render();
      return (done) => bar.update(step + done / total);
    },
    finish: () => bar.update(STEPS, { step: "Done" }),
    stop: () => bar.stop(),
  };
}

/** Also clears away what an interrupted import left. One that still runs then fails, and harms nothing. */
async function makeWorkFolder(dataDir) {
  await fs.mkdir(dataDir, { recursive: true, mode: 0o700 });
  for (const name of await fs.readdir(dataDir))
    if (name.startsWith(WORK_PREFIX))
      await fs.rm(path.join(dataDir, name), { recursive: true, force: true });
  return fs.mkdtemp(path.join(dataDir, WORK_PREFIX));
}

/** A database that is thrown away if anything fails, so it needs no journal. Sorts spill to disk. */
function openScratch(file) {
  const db = new Database(file);
  db.exec(`
    PRAGMA journal_mode = OFF;
    PRAGMA synchronous = OFF;
    PRAGMA temp_store = FILE;
    PRAGMA cache_size = -32000;`);
  return db;
}

async function build({ file, size, folder, progress }) {
  const draft = indexFile(folder);
  const empty = openScratch(draft);
  empty.exec(SCHEMA);
  empty.close();

  const db = openScratch(path.join(folder, "staging.sqlite"));
  try {
    db.prepare("ATTACH ? AS built").run(draft);
    db.exec("PRAGMA built.synchronous = FULL; BEGIN");
    await stageExtract(db, file, progress.next(size));
    const totals = await buildIndex(db, progress.next(1));
    db.exec("COMMIT; DETACH built");
    return totals;
  } finally {
    db.close();
  }
}

/** Builds a new index beside the old one and swaps it in with one rename, which a running server notices. */
export async function importExtract({
  file,
  dataDir,
  progressStream = process.stderr,
}) {
  const size = await checkExtract(file);
  const folder = await makeWorkFolder(dataDir);
  const progress = startProgress(progressStream);
  try {
    const totals = await build({ file, size, folder, progress });
    if (totals.count === 0)
      throw new Error(`${file} holds no address with a street and a town.`);
    await fs.rename(indexFile(folder), indexFile(dataDir));
    progress.finish();
    return totals;
  } finally {
    progress.stop();
    await fs.rm(folder, { recursive: true, force: true });
  }
}
