import { once } from "node:events";
import { createServer } from "node:http";

/** Serves `handler` on a free loopback port. */
export async function serveOnLoopback(handler) {
  const server = createServer(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () =>
      new Promise((resolve) => {
        server.close(resolve);
        server.closeAllConnections();
      }),
  };
}
