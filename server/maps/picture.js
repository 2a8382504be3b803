import sharp from "sharp";
import { overlaySvg } from "./overlay.js";

const WIDTH = 1200;
const HEIGHT = 600;
const ZOOM = 17;
// Tiles are made for 256 px. Enlarged, their street names can be read on a 3× screen.
const TILE = 640;
const TILES_ACROSS = 2 ** ZOOM;
const MERCATOR_LIMIT = 85.05;

// No picture is drawn from the same buffers twice, so libvips' cache would only hold memory.
sharp.cache(false);

/** The tiles that fill a picture centred on the position, each with its offset in that picture. */
export function tilesAround({ lat, lng }) {
  const world = TILES_ACROSS * TILE;
  const shown = Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat));
  const northing = Math.asinh(Math.tan((shown * Math.PI) / 180)) / Math.PI;
  const left = Math.round(((lng + 180) / 360) * world - WIDTH / 2);
  const top = Math.round(((1 - northing) / 2) * world - HEIGHT / 2);

  const tiles = [];
  for (let y = Math.floor(top / TILE); y * TILE < top + HEIGHT; y++)
    for (let x = Math.floor(left / TILE); x * TILE < left + WIDTH; x++)
      tiles.push({
        z: ZOOM,
        x: (x + TILES_ACROSS) % TILES_ACROSS,
        y,
        left: x * TILE - left,
        top: y * TILE - top,
      });
  return tiles;
}

async function visiblePart(tile) {
  const left = Math.max(0, tile.left);
  const top = Math.max(0, tile.top);
  const { data, info } = await sharp(tile.image)
    .resize(TILE, TILE)
    .extract({
      left: left - tile.left,
      top: top - tile.top,
      width: Math.min(WIDTH, tile.left + TILE) - left,
      height: Math.min(HEIGHT, tile.top + TILE) - top,
    })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { input: data, raw: info, left, top };
}

/** A PNG of the tiles from `tilesAround`, each with its `image`, under the marker and the credit. */
export async function drawPicture(tiles) {
  const parts = await Promise.all(tiles.map(visiblePart));
  return sharp({
    create: { width: WIDTH, height: HEIGHT, channels: 3, background: "white" },
  })
    .composite([...parts, { input: Buffer.from(overlaySvg(WIDTH, HEIGHT)) }])
    .png({ palette: true, effort: 1, dither: 0 })
    .toBuffer();
}
