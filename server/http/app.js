import { constants as zlib } from "node:zlib";
import compression from "compression";
import express from "express";
import { accountRoutes } from "../accounts/routes.js";
import { mediaRoutes } from "../media/routes.js";
import { placeRoutes } from "../places/routes.js";
import { syncRoutes } from "../sync/routes.js";
import { transcriptRoutes } from "../transcripts/routes.js";
import { answerErrors, notFound } from "./errors.js";
import { securityHeaders } from "./securityHeaders.js";
import { webApp } from "./webApp.js";

const API_PATH = /^\/(account|auth|geocode|health|map|media|sync)(\/|$)/;

// Records repeat so much that the fastest level already shrinks a page tenfold.
const quickCompression = compression({
  level: 1,
  brotli: { params: { [zlib.BROTLI_PARAM_QUALITY]: 1 } },
});

/** Every route of the API. */
export function apiRoutes(services) {
  const router = express.Router();
  router.get("/health", async (_request, response) => {
    await services.db.select("SELECT $one", { one: 1 });
    response.json({ ok: true });
  });
  for (const addRoutes of [
    accountRoutes,
    syncRoutes,
    mediaRoutes,
    transcriptRoutes,
    placeRoutes,
  ])
    addRoutes(router, services);
  return router;
}

// The path only: a query may hold a position.
const logRequests = (log) => (request, response, next) => {
  const { method, path } = request;
  const start = performance.now();
  response.on("close", () => {
    const ms = Math.round(performance.now() - start);
    log.debug({ method, path, status: response.statusCode, ms }, "Request");
  });
  next();
};

export function createApp(services) {
  const { settings, log } = services;
  const api = express.Router().use(quickCompression, apiRoutes(services));
  const web = webApp(settings.webDir);

  const app = express();
  app.set("trust proxy", settings.trustProxy);
  app.disable("etag");
  if (log.isLevelEnabled("debug")) app.use(logRequests(log));
  app.use(securityHeaders);
  app.use((request, response, next) => {
    if (!API_PATH.test(request.path)) return web(request, response, next);
    response.set("Cache-Control", "no-store");
    api(request, response, next);
  });
  app.use(() => {
    throw notFound();
  });
  app.use(answerErrors(log));
  return app;
}
