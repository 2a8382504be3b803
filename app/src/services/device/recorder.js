import { Audio } from "expo-av";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { promptClosed } from "./foreground";

const PROGRESS_MS = 250;
const AWAKE_TAG = "recording";

// The high preset for its AAC in M4A: the low one is 3gp on Android, which the server refuses.
function speechOptions() {
  const { android, ios } = Audio.RecordingOptionsPresets.HIGH_QUALITY;
  const mono = { numberOfChannels: 1, bitRate: 64_000 };
  return { android: { ...android, ...mono }, ios: { ...ios, ...mono } };
}

// While recording is allowed, iOS plays through the earpiece.
const allowRecording = (allowsRecordingIOS) =>
  Audio.setAudioModeAsync({ allowsRecordingIOS, playsInSilentModeIOS: true });

async function startRecording() {
  // An inactive app gets no audio session.
  await promptClosed();
  await allowRecording(true);
  try {
    return (await Audio.Recording.createAsync(speechOptions())).recording;
  } catch (error) {
    allowRecording(false).catch(() => {});
    throw error;
  }
}

/**
 * Starts the microphone, or gives null when it is not allowed. The result's `stop()` gives
 * `{ uri, durationMs }`, and must also be called after `onInterrupted()`.
 */
export async function openRecorder({ onProgress, onInterrupted }) {
  if (!(await Audio.requestPermissionsAsync()).granted) return null;
  const recording = await startRecording();

  // Counted here, since iOS reports 0 once the recorder is paused or stopped.
  let durationMs = 0;
  recording.setProgressUpdateInterval(PROGRESS_MS);
  recording.setOnRecordingStatusUpdate(({ isRecording, durationMillis }) => {
    // On a call, iOS pauses the recorder and never resumes it.
    if (!isRecording) return onInterrupted();
    durationMs = durationMillis;
    onProgress(durationMs);
  });
  // A screen that locks itself would end the note. The note matters more than this comfort.
  activateKeepAwakeAsync(AWAKE_TAG).catch(() => {});

  return {
    async stop() {
      recording.setOnRecordingStatusUpdate(null);
      deactivateKeepAwake(AWAKE_TAG).catch(() => {});
      await recording.stopAndUnloadAsync();
      allowRecording(false).catch(() => {});
      return { uri: recording.getURI(), durationMs };
    },
  };
}
