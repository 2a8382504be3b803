const SWITCHED_OFF = {
  unavailableReason: "Speech is switched off by SPEECH_MODEL.",
  close() {},
};

/** The transcriber that the settings ask for. The model itself loads with the first note. */
export async function openTranscriber({ mode, modelDir }, log) {
  if (mode !== "on") return SWITCHED_OFF;
  const { createTranscriber } = await import("../speech/index.js");
  return createTranscriber({ modelDir, log });
}
