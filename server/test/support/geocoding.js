import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { PassThrough } from "node:stream";
import { createGeocoder, importAddresses } from "../../geocoding/index.js";

/** A logger that keeps its messages. */
export function recordingLog() {
  const messages = [];
  const keep = (details, message) => messages.push(message);
  return { messages, warn: keep, error: keep };
}

/** A geocoder on an empty data folder. `find` takes "street|number|postcode|city|country". */
export async function openGeocoder({ geocoderUrl } = {}) {
  const dataDir = await mkdtemp(path.join(tmpdir(), "crm-geocoder-"));
  const log = recordingLog();
  const geocoder = createGeocoder({ dataDir, geocoderUrl, log });
  const progressStream = new PassThrough();
  const importFile = (file) =>
    importAddresses({ file, dataDir, progressStream });
  return {
    dataDir,
    log,
    progressStream,
    importFile,
    importExtract: async (extract) =>
      importFile(await extract.write(path.join(dataDir, "extract.osm.pbf"))),
    locate: geocoder.locate,
    find(line) {
      const [street, number, postcode, city, country = "DE"] = line
        .split("|")
        .map((part) => part || null);
      return geocoder.locate({ street, number, postcode, city, country });
    },
    close() {
      geocoder.close();
      return rm(dataDir, { recursive: true });
    },
  };
}

/** What most tests compare of a place. */
export const brief = (place) =>
  place && `${place.precision}: ${place.placeName}`;
