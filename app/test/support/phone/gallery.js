// expo-media-library, for an app that may only write.
import { readBytes } from "./disk";

/** Tests set `granted`, and read `photos`. */
export const gallery = {};

beforeEach(() => Object.assign(gallery, { granted: true, photos: [] }));

export async function requestPermissionsAsync(writeOnly) {
  if (!writeOnly) throw new Error("The app declares no reading permission");
  return { granted: gallery.granted };
}

export async function saveToLibraryAsync(uri) {
  if (!gallery.granted) throw new Error("Missing the permission");
  gallery.photos.push(readBytes(uri));
}
