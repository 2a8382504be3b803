// expo-av warns in the console on import, and loses a recording whose microphone is unplugged.
const PROGRESS_MS = 250;

const askBeforeClosing = (event) => event.preventDefault();

export async function openRecorder({ onProgress, onInterrupted }) {
  const stream = await navigator.mediaDevices
    .getUserMedia({ audio: { channelCount: 1 } })
    .catch((error) => {
      if (error.name !== "NotAllowedError") throw error;
    });
  if (!stream) return null;

  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: 64_000 });
  const startedAt = performance.now();
  const elapsed = () => Math.round(performance.now() - startedAt);
  const progress = setInterval(() => onProgress(elapsed()), PROGRESS_MS);
  const recorded = new Promise((resolve) => {
    recorder.ondataavailable = ({ data }) =>
      resolve({ uri: URL.createObjectURL(data), durationMs: elapsed() });
  });
  recorder.onstop = onInterrupted;
  recorder.start();
  window.addEventListener("beforeunload", askBeforeClosing);

  return {
    stop() {
      clearInterval(progress);
      window.removeEventListener("beforeunload", askBeforeClosing);
      recorder.onstop = null;
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      return recorded;
    },
  };
}
