import { Audio } from "expo-av";

/** Plays a file. Gives the function that stops it, which must also be called after `onEnd()`. */
export async function openPlayer(uri, { onProgress, onEnd }) {
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  const { sound } = await Audio.Sound.createAsync(
    { uri },
    { shouldPlay: true, progressUpdateIntervalMillis: 250 },
    ({ didJustFinish, error, positionMillis = 0 }) =>
      didJustFinish || error ? onEnd() : onProgress(positionMillis),
  );
  return () => {
    sound.setOnPlaybackStatusUpdate(null);
    return sound.unloadAsync();
  };
}
