import { SAMPLE_RATE } from "./audio.js";

const WINDOW = 30 * SAMPLE_RATE; // Whisper hears no more at once.
const SHORTEST_RETRY = 10 * SAMPLE_RATE;
const PAUSE = SAMPLE_RATE / 4;
const AUDIBLE = 0.001; // -60 dB
const CLOSING_LOOP = /(.{1,100}?)\1{3,}.{0,100}$/s;

/** The text of a recording of any length. `listen` is the model: see whisper.js. */
export async function transcribeAudio(samples, listen) {
  const texts = [];
  let language;

  async function hear(stretch) {
    if (stretch.every((sample) => Math.abs(sample) < AUDIBLE)) return;
    const heard = await listen(stretch, { language });
    if (heard.finished) {
      language = heard.language;
      texts.push(heard.text);
    } else if (stretch.length > SHORTEST_RETRY) {
      // The model got stuck repeating itself and missed the rest. It rarely does so twice.
      const cut = quietestPoint(
        stretch,
        stretch.length / 3,
        (stretch.length * 2) / 3,
      );
      await hear(stretch.subarray(0, cut));
      await hear(stretch.subarray(cut));
    } else {
      texts.push(heard.text.replace(CLOSING_LOOP, "").trim());
    }
  }

  let rest = samples;
  while (rest.length > WINDOW) {
    const cut = quietestPoint(rest, (WINDOW * 2) / 3, WINDOW);
    await hear(rest.subarray(0, cut));
    rest = rest.subarray(cut);
  }
  await hear(rest);
  return texts.filter(Boolean).join(" ");
}

// A cut here is least likely to split a word.
function quietestPoint(samples, from, to) {
  let quietest = { energy: Infinity, at: Math.floor(to) };
  for (let start = Math.ceil(from); start + PAUSE <= to; start += PAUSE / 4) {
    const energy = samples
      .subarray(start, start + PAUSE)
      .reduce((sum, sample) => sum + sample * sample, 0);
    if (energy <= quietest.energy) quietest = { energy, at: start + PAUSE / 2 };
  }
  return quietest.at;
}
