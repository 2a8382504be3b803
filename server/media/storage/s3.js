import { createReadStream } from "node:fs";
import { NoSuchKey, paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import pLimit from "p-limit";
import { MINUTE, SECOND } from "../../time.js";

// The SDK is pinned to a release that runs on Node 20, so its notice about later ones is noise.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= "true";

export async function openS3Storage(settings) {
  const { bucket: Bucket, endpoint, region, prefix } = settings;
  const { accessKeyId, secretAccessKey } = settings;
  const client = new S3({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: Boolean(endpoint),
    // Many compatible stores lack Amazon's newer checksums.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: 10 * SECOND,
      socketTimeout: 2 * MINUTE,
      // A slow phone holds a socket for its whole download, and must not make uploads queue.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  try {
    await client.headBucket({ Bucket });
  } catch (cause) {
    client.destroy();
    const status = cause.$metadata?.httpStatusCode;
    const reason = status ? `the store answered ${status}` : cause.message;
    throw new Error(`Cannot open the bucket ${Bucket}: ${reason}`, { cause });
  }

  return {
    async put(key, { path, size, contentType }) {
      const body = createReadStream(path);
      try {
        await client.putObject({
          Bucket,
          Key: prefix + key,
          Body: body,
          ContentLength: size,
          ContentType: contentType,
        });
      } finally {
        body.destroy();
      }
    },

    async read(key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      try {
        return (await client.getObject({ Bucket, Key: prefix + key, Range }))
          .Body;
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },

    remove: (key) => client.deleteObject({ Bucket, Key: prefix + key }),

    async removeFolder(folder) {
      const listing = { Bucket, Prefix: `${prefix}${folder}/` };
      for await (const page of paginateListObjectsV2({ client }, listing)) {
        await pLimit(16).map(page.Contents ?? [], ({ Key }) =>
          client.deleteObject({ Bucket, Key }),
        );
      }
    },

    close: () => client.destroy(),
  };
}
