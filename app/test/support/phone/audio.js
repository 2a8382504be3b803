// expo-av. As on iOS, a recorder that is paused or stopped reports a duration of 0.
import { readFileSync } from "node:fs";
import { AppState } from "react-native";
import "./appState";
import { putInCache, readBytes } from "./disk";

export const RECORDED = readFileSync("server/test/fixtures/tone.m4a");

/** Tests set `granted` and `isBusy`. `recording` and `sound` are the ones in use, or null. */
export const audio = {};

beforeEach(() =>
  Object.assign(audio, {
    granted: true,
    isBusy: false,
    mode: {},
    recording: null,
    sound: null,
  }),
);

function startRecording(options) {
  let listener = null;
  let uri = null;
  const report = (isRecording, durationMillis) =>
    listener?.({ isRecording, durationMillis });

  return {
    options,
    reach: (ms) => report(true, ms),
    interrupt: () => report(false, 0),
    setProgressUpdateInterval() {},
    setOnRecordingStatusUpdate: (next) => void (listener = next),
    getURI: () => uri,
    async stopAndUnloadAsync() {
      if (uri) throw new Error("The Recording has already been unloaded.");
      audio.recording = null;
      uri = putInCache(RECORDED, "m4a");
      report(false, 0);
    },
  };
}

function startSound({ uri }, onStatus) {
  let listener = onStatus;
  return {
    bytes: readBytes(uri),
    reach: (positionMillis) => listener?.({ positionMillis }),
    end: () => listener?.({ didJustFinish: true }),
    setOnPlaybackStatusUpdate: (next) => void (listener = next),
    unloadAsync: async () => void (audio.sound = null),
  };
}

const M4A = { extension: ".m4a", numberOfChannels: 2 };

export const Audio = {
  RecordingOptionsPresets: { HIGH_QUALITY: { android: M4A, ios: M4A } },
  requestPermissionsAsync: async () => ({ granted: audio.granted }),
  setAudioModeAsync: async (mode) => void Object.assign(audio.mode, mode),
  Recording: {
    async createAsync(options) {
      if (!audio.mode.allowsRecordingIOS)
        throw new Error("Recording not allowed on iOS.");
      if (AppState.currentState !== "active")
        throw new Error("This experience is currently in the background.");
      if (audio.isBusy) throw new Error("Session activation failed.");
      if (audio.recording)
        throw new Error("Only one Recording object can be prepared.");
      audio.recording = startRecording(options);
      return { recording: audio.recording };
    },
  },
  Sound: {
    async createAsync(source, _, onStatus) {
      if (audio.sound) throw new Error("Two notes play at once.");
      audio.sound = startSound(source, onStatus);
      return { sound: audio.sound };
    },
  },
};
