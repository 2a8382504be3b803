export { readSettings } from "./settings.js";
export { startServer } from "./startServer.js";
