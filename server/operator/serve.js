import { startServer } from "../startServer.js";

export async function serve(settings) {
  // A repeated signal changes nothing: npm passes on the one that the terminal has already sent.
  const stopRequested = new Promise((resolve) => {
    process.on("SIGINT", resolve);
    process.on("SIGTERM", resolve);
  });

  const server = await startServer(settings).catch((error) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Error(`Port ${settings.port} is taken. Set PORT to another one.`);
  });
  // One name throughout the docs and here, since a browser keeps its data by the address it opened.
  const url = server.url.replace("//127.0.0.1:", "//localhost:");
  console.log(`Acquisition CRM is running at ${url}`);

  await stopRequested;
  await server.close();
}
