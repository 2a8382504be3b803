import { once } from "node:events";
import http from "node:http";
import { LONGEST_REQUEST, MINUTE, SECOND } from "../time.js";

const LOCAL_HOSTS = ["0.0.0.0", "::"];

function urlOf(host, port) {
  if (LOCAL_HOSTS.includes(host)) return `http://localhost:${port}`;
  return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}

/** Serves `app`. Its `close` lets requests in flight finish, for at most `graceMs`. */
export async function listen(app, { host, port }) {
  const inFlight = new Set();
  let closing = false;

  const server = http.createServer(
    // Keep-alive outlasts a proxy's usual minute, so that it never reuses a closing connection.
    { requestTimeout: LONGEST_REQUEST, keepAliveTimeout: 75 * SECOND },
    (request, response) => {
      inFlight.add(response);
      if (closing) response.setHeader("Connection", "close");
      response.on("close", () => {
        inFlight.delete(response);
        if (closing && inFlight.size === 0) server.closeAllConnections();
      });
      app(request, response);
    },
  );
  // A phone that lost its signal never says so.
  server.setTimeout(2 * MINUTE);

  server.listen(port, host);
  await once(server, "listening");

  return {
    url: urlOf(host, server.address().port),
    async close(graceMs) {
      closing = true;
      for (const response of inFlight)
        if (!response.headersSent) response.setHeader("Connection", "close");
      const cutOff = setTimeout(
        () => server.closeAllConnections(),
        inFlight.size > 0 ? graceMs : 0,
      );
      await new Promise((resolve) => server.close(resolve));
      clearTimeout(cutOff);
    },
  };
}
