import { mkdir } from "node:fs/promises";
import { importAddresses } from "../geocoding/index.js";

export async function importAddressFile({ dataDir }, file) {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const { count } = await importAddresses({ file, dataDir });
  console.log(`Imported ${count.toLocaleString("en")} addresses.`);
}
