import { createReadStream } from "node:fs";
import { open } from "node:fs/promises";
import { pipeline } from "node:stream";
import { inflateSync } from "node:zlib";
import { OSMTransform, parse } from "osm-pbf-parser-node";

// The format's own limit for a block, packed or not.
const LARGEST_BLOCK = 32 * 1024 * 1024;
const KNOWN_FEATURES = ["OsmSchema-V0.6", "DenseNodes"];

/** The library throws past the stream on bad input, and buffers whatever length a bad file claims. */
class BlockSplitter extends OSMTransform {
  _transform(chunk, encoding, done) {
    try {
      if (this.needed > LARGEST_BLOCK) throw new Error("a block is too long");
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error);
    }
  }
}

/** The file's size, once its first bytes show that it is an extract. */
export async function checkExtract(file) {
  let handle;
  try {
    handle = await open(file);
    const { buffer } = await handle.read({ buffer: Buffer.alloc(32) });
    if (buffer.includes("OSMHeader")) return (await handle.stat()).size;
  } catch (cause) {
    throw new Error(`Cannot read ${file} (${cause.code}).`, { cause });
  } finally {
    await handle?.close();
  }
  throw new Error(`${file} is not an OpenStreetMap .osm.pbf extract.`);
}

/**
 * Yields `{ number, entities }` for each block of some thousand entities.
 * Only the blocks that `wanted(number)` accepts are unpacked.
 */
export async function* readBlocks(file, { tags, wanted, onProgress }) {
  const source = createReadStream(file);
  const splitter = new BlockSplitter(
    { writeRaw: true },
    { readableHighWaterMark: 1 },
  );
  let number = 0;
  try {
    // Errors of both streams surface in the loop.
    for await (const block of pipeline(source, splitter, () => {})) {
      onProgress(source.bytesRead);
      if (Array.isArray(block)) checkHeader(block[0]);
      else if (wanted(++number)) {
        const bytes = inflateSync(block, { maxOutputLength: LARGEST_BLOCK });
        yield { number, entities: parse(bytes, tags) };
      }
    }
  } catch (cause) {
    throw new Error(
      `${file} is damaged, cut short or of an unsupported kind (${cause.message}).`,
      { cause },
    );
  }
}

function checkHeader({ required_features: features }) {
  const unknown = features.find((name) => !KNOWN_FEATURES.includes(name));
  if (unknown) throw new Error(`it needs ${unknown}`);
}
