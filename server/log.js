import pino from "pino";

// Database errors carry their statement and its values, which hold users' text.
const withoutValues = ({ name, message, code, stack }) => ({
  name,
  message,
  code,
  stack,
});

export const createLog = (level, stream = process.stderr) =>
  pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: withoutValues },
    },
    stream,
  );
