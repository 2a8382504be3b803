const START_OF_SCAN = 0xda;
// EXIF and XMP, IPTC, and comments. The colour profile stays.
const METADATA = [0xe1, 0xed, 0xfe];

const hasMarker = (bytes, at, marker) =>
  bytes[at] === 0xff && bytes[at + 1] === marker;

/**
 * An encoder's JPEG without the segments that could hold a position. It throws on one that is not
 * whole, since Android's encoder does not report a full disk.
 */
export function withoutMetadata(jpeg) {
  const notWhole = () => new Error("The encoded photo is not a whole JPEG.");
  if (!hasMarker(jpeg, 0, 0xd8) || !hasMarker(jpeg, jpeg.length - 2, 0xd9))
    throw notWhole();

  const clean = new Uint8Array(jpeg.length);
  let length = 0;
  function keep(start, end) {
    clean.set(jpeg.subarray(start, end), length);
    length += end - start;
  }

  keep(0, 2);
  let at = 2;
  while (!hasMarker(jpeg, at, START_OF_SCAN)) {
    if (jpeg[at] !== 0xff) throw notWhole();
    const end = at + 2 + jpeg[at + 2] * 256 + jpeg[at + 3];
    if (!METADATA.includes(jpeg[at + 1])) keep(at, end);
    at = end;
  }
  keep(at, jpeg.length);
  return clean.slice(0, length);
}
