import {
  getPendingResultAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";

const urisOf = (result) => result?.assets?.map(({ uri }) => uri) ?? [];

/** The system's picker hands over only what the person picks, and so needs no permission. */
export const pickPhotos = async () =>
  urisOf(
    await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      // Leaves the files as they are; the upload queue re-encodes them once.
      quality: 1,
    }),
  );

/** What was picked while Android had ended the app behind the picker. It is given once. */
export const photosPickedMeanwhile = async () =>
  urisOf(await getPendingResultAsync());
