// expo-image-manipulator resizes in JavaScript on the web, which would freeze the camera.

function drawn(picture, longEdge) {
  const { width, height } = picture;
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (side) => Math.max(1, Math.round(side * scale));
  const canvas = new OffscreenCanvas(scaled(width), scaled(height));
  const context = canvas.getContext("2d");
  // JPEG has no transparency, and a floor plan would come out black.
  context.fillStyle = "white";
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = "high";
  context.drawImage(picture, 0, 0, canvas.width, canvas.height);
  return canvas;
}

/** A picture as an upright JPEG Blob for each `{ longEdge, quality }`, or null if it is none. */
export async function encodeJpegs(blob, sizes) {
  const bitmap = await createImageBitmap(blob).catch(() => null);
  if (!bitmap) return null;

  const jpegs = [];
  let picture = bitmap;
  for (const { longEdge, quality } of sizes) {
    picture = drawn(picture, longEdge);
    jpegs.push(await picture.convertToBlob({ type: "image/jpeg", quality }));
  }
  bitmap.close();
  return jpegs;
}
