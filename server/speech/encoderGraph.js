import protobuf from "protobufjs/minimal.js";

// Field numbers from onnx.proto.
const MODEL_GRAPH = 7;
const GRAPH_OUTPUT = 12;
const GRAPH_VALUE_INFO = 13;
const LENGTH_DELIMITED = 2;

/**
 * Whisper's encoder is exported with each layer's attention matrix as an output, and ONNX Runtime
 * keeps outputs whether asked for or not: 1.3 GB in the small model. This relabels them, in place,
 * as inner values, whose memory is reused. Both fields have the same type, so only the tag changes.
 */
export function dropAttentionOutputs(model) {
  for (const graph of fields(model, MODEL_GRAPH))
    for (const output of fields(graph.bytes, GRAPH_OUTPUT))
      if (output.bytes.includes("encoder_attentions"))
        graph.bytes[output.tagAt] = (GRAPH_VALUE_INFO << 3) | LENGTH_DELIMITED;
  return model;
}

function* fields(message, number) {
  const reader = protobuf.Reader.create(message);
  while (reader.pos < reader.len) {
    const tagAt = reader.pos;
    const tag = reader.uint32();
    if (tag >>> 3 === number) yield { tagAt, bytes: reader.bytes() };
    else reader.skipType(tag & 7);
  }
}
