import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import path from "node:path";
import { InferenceSession, Tensor } from "onnxruntime-node";
import { dropAttentionOutputs } from "./encoderGraph.js";
import { DECODER, ENCODER } from "./modelFiles.js";

const SESSION = {
  // Left alone, the runtime counts the machine's cores rather than those this process may use.
  intraOpNumThreads: Math.min(availableParallelism(), 4),
  // Planning ahead would reserve a second block of the encoder's working memory.
  enableMemPattern: false,
  // Waiting threads sleep, which leaves the cores to the API.
  extra: { session: { intra_op: { allow_spinning: "0" } } },
  logSeverityLevel: 3,
};

/** Whisper's two networks on ONNX Runtime. `config` is the model's config.json. */
export async function loadNetwork(directory, config) {
  const encoder = await InferenceSession.create(
    dropAttentionOutputs(await readFile(path.join(directory, ENCODER))),
    SESSION,
  );
  const decoder = await InferenceSession.create(
    path.join(directory, DECODER),
    SESSION,
  );

  const heads = config.decoder_attention_heads;
  const empty = new Tensor(
    "float32",
    [],
    [1, heads, 0, config.d_model / heads],
  );
  const caches = decoder.outputNames.filter((name) =>
    name.startsWith("present"),
  );
  const textCaches = caches.filter((name) => name.includes(".decoder."));
  const asInput = (name) => name.replace("present", "past_key_values");

  /** Encodes a spectrogram once. The result takes one token at a time and scores the next. */
  return async function encode({ data, dims }) {
    const { last_hidden_state } = await encoder.run({
      input_features: new Tensor("float32", data, dims),
    });
    const past = Object.fromEntries(
      caches.map((name) => [asInput(name), empty]),
    );
    let started = false;

    return async function scoresAfter(token) {
      // What the decoder derives from the audio is computed in the first step only.
      const updated = started ? textCaches : caches;
      const outputs = await decoder.run(
        {
          ...past,
          encoder_hidden_states: last_hidden_state,
          input_ids: new Tensor("int64", [BigInt(token)], [1, 1]),
          use_cache_branch: new Tensor("bool", [started], [1]),
        },
        ["logits", ...updated],
      );
      for (const name of updated) past[asInput(name)] = outputs[name];
      started = true;
      return outputs.logits.data;
    };
  };
}
