// expo-image-picker.
import { putInCache } from "./disk";

/**
 * `pick` gives the bytes of the photos that the person picks. `pending` holds those that Android
 * kept when it ended the app behind the picker.
 */
export const picker = {};

beforeEach(() => Object.assign(picker, { pick: () => [], pending: null }));

const resultOf = (photos) =>
  photos.length === 0
    ? { canceled: true, assets: null }
    : {
        canceled: false,
        assets: photos.map((bytes) => ({ uri: putInCache(bytes) })),
      };

export const launchImageLibraryAsync = async () =>
  resultOf(await picker.pick());

export async function getPendingResultAsync() {
  const { pending } = picker;
  picker.pending = null;
  return pending && resultOf(pending);
}
