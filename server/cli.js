#!/usr/bin/env node
import { COMMANDS, usage } from "./operator/commands.js";
import { readSettings } from "./settings.js";

const words = process.argv.slice(2);
const [name = "serve", ...values] = words;
const command = COMMANDS.get(name);

if (name === "help" || words.includes("--help") || words.includes("-h")) {
  console.log(usage());
} else if (!command || values.length !== (command.argument ? 1 : 0)) {
  console.error(`Cannot make sense of "${words.join(" ")}".\n\n${usage()}`);
  process.exitCode = 2;
} else {
  try {
    await command.run(readSettings(process.env), ...values);
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
