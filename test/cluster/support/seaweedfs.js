import { randomBytes } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { S3 } from "@aws-sdk/client-s3";
import { freePorts, startDaemon } from "./daemon.js";

const BUCKET = "crm-media";
const PARTS = ["s3", "master", "volume", "filer"];
const PORT_FLAGS = PARTS.flatMap((part) => [
  `-${part}.port`,
  `-${part}.port.grpc`,
]);

/** A new S3 store in `parent`, on loopback and with a bucket. Gives `{ env, stop }`. */
export async function startSeaweedfs(parent) {
  const dir = path.join(parent, "seaweedfs");
  const [accessKey, secretKey] = ["test", randomBytes(16).toString("hex")];
  const identity = {
    name: "test",
    credentials: [{ accessKey, secretKey }],
    actions: ["Admin", "Read", "Write", "List"],
  };
  await mkdir(dir);
  await writeFile(
    path.join(dir, "s3.json"),
    JSON.stringify({ identities: [identity] }),
  );

  const ports = await freePorts(PORT_FLAGS.length);
  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const client = new S3({
    endpoint,
    region: "us-east-1",
    forcePathStyle: true,
    credentials: { accessKeyId: accessKey, secretAccessKey: secretKey },
  });
  let hasBucket;
  async function probe() {
    hasBucket ??= await client.createBucket({ Bucket: BUCKET });
    await client.putObject({
      Bucket: BUCKET,
      Key: "ready",
      Body: randomBytes(100_000),
    });
  }

  const kill = await startDaemon(
    "weed",
    [
      `-logdir=${dir}`,
      "server",
      `-dir=${dir}`,
      // By default it listens on every address and reports its use.
      "-ip=127.0.0.1",
      "-ip.bind=127.0.0.1",
      "-master.telemetry=false",
      "-master.volumeSizeLimitMB=256",
      "-volume.max=20",
      `-filer.localSocket=${path.join(dir, "filer.sock")}`,
      "-s3",
      "-s3.config=s3.json",
      "-s3.port.iceberg=0",
      `-s3.localSocket=${path.join(dir, "s3.sock")}`,
      ...PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`),
    ],
    { cwd: dir, probe },
  ).finally(() => client.destroy());

  async function stop() {
    await kill();
    // No flag moves these.
    for (const [index, part] of PARTS.entries())
      await rm(`/tmp/seaweedfs-${part}-grpc-${ports[2 * index + 1]}.sock`, {
        force: true,
      });
  }

  const env = {
    S3_ENDPOINT: endpoint,
    S3_BUCKET: BUCKET,
    S3_ACCESS_KEY_ID: accessKey,
    S3_SECRET_ACCESS_KEY: secretKey,
  };
  return { env, stop };
}
