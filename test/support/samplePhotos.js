import { randomBytes } from "node:crypto";
import sharp from "sharp";

const GPS = {
  GPSLatitudeRef: "N",
  GPSLatitude: "52/1 30/1 1234/100",
  GPSLongitudeRef: "E",
  GPSLongitude: "13/1 24/1 5678/100",
};

/** Stored as 3000 × 2000 and lying on its side, with a position in its EXIF and in its XMP. */
export const photoWithPosition = () =>
  sharp({
    create: { width: 3000, height: 2000, channels: 3, background: "tan" },
  })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: GPS })
    .withXmp(
      '<x:xmpmeta xmlns:x="adobe:ns:meta/">GPSLatitude 52,30.2N</x:xmpmeta>',
    )
    .jpeg()
    .toBuffer();

/** A picture's format and stored size, and whether it carries EXIF or XMP. */
export async function describePhoto(bytes) {
  const { format, width, height, exif, xmp } = await sharp(bytes).metadata();
  return {
    format,
    width,
    height,
    hasExif: Boolean(exif),
    hasXmp: Boolean(xmp),
  };
}

/** Noise at several scales under a fine grain, which compresses about as a photograph does. */
export async function syntheticPhoto(width, height) {
  const layer = (coarseness, opacity) => {
    const [across, down] = [width, height].map((side) =>
      Math.ceil(side / coarseness),
    );
    const raw = { width: across, height: down, channels: 3 };
    return sharp(randomBytes(across * down * 3), { raw })
      .resize(width, height, { fit: "fill" })
      .ensureAlpha(opacity)
      .raw()
      .toBuffer();
  };
  const raw = { width, height, channels: 4 };
  const [ground, ...layers] = await Promise.all([
    layer(600, 1),
    layer(60, 0.3),
    layer(8, 0.14),
    layer(1, 0.08),
  ]);
  return sharp(ground, { raw })
    .composite(layers.map((input) => ({ input, raw })))
    .jpeg({ quality: 92 })
    .toBuffer();
}
