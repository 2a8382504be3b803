// expo-image-manipulator on sharp. It copies the source's EXIF, which is the worst an encoder can do.
import { putInCache, readBytes } from "./disk";

export const SaveFormat = { JPEG: "jpeg" };

/** The contexts and bitmaps that have not been released. */
export const unreleased = new Set();

function shared(object) {
  unreleased.add(object);
  return Object.assign(object, { release: () => unreleased.delete(object) });
}

async function render(uri, size) {
  const picture = require("sharp")(readBytes(uri)).autoOrient().resize(size);
  const { info } = await picture
    .clone()
    .raw()
    .toBuffer({ resolveWithObject: true });

  return shared({
    width: info.width,
    height: info.height,
    async saveAsync({ format, compress }) {
      const encoded = picture.keepExif()[format]({ quality: compress * 100 });
      return { uri: putInCache(await encoded.toBuffer()) };
    },
  });
}

export const ImageManipulator = {
  manipulate(uri) {
    let size = {};
    const context = shared({
      resize: (next) => ((size = next), context),
      renderAsync: () => render(uri, size),
    });
    return context;
  },
};
