import { z } from "zod";
import { LIMITS } from "#core";
import { parse, tooLarge } from "../http/errors.js";
import { jsonBody } from "../http/jsonBody.js";
import { checkMark } from "./marks.js";
import { pull } from "./pull.js";
import { push } from "./push.js";

const pushSchema = z.object({
  ops: z.custom(Array.isArray, "Must be a list of ops"),
});

const blankOr = (schema, fallback) =>
  z.preprocess((value) => value || undefined, schema.default(fallback));

const pullSchema = z.object({
  since: blankOr(
    z.iso
      .datetime({ offset: true, error: "Must be an ISO time" })
      .transform((time) => Date.parse(time)),
    0,
  ),
  limit: blankOr(
    z
      .string("Must be given once")
      .regex(/^[1-9]\d*$/, "Must be a whole number from 1")
      .transform((limit) => Math.min(Number(limit), LIMITS.pullRecords)),
    500,
  ),
});

export function syncRoutes(router, services) {
  const { db, sessions, limits } = services;
  const guards = [
    sessions.signedIn,
    limits.syncCalls,
    async (request, _response, next) => {
      await checkMark(db, request.user, request.get("X-Sync-Mark"));
      next();
    },
  ];

  router.post(
    "/sync/push",
    guards,
    jsonBody(LIMITS.pushBytes),
    async (request, response) => {
      const { ops } = parse(pushSchema, request.body);
      if (ops.length > LIMITS.pushOps)
        throw tooLarge(`A push may hold at most ${LIMITS.pushOps} ops.`);
      response.json(await push(services, request.user.id, ops));
    },
  );

  router.get("/sync/pull", guards, async (request, response) => {
    const page = await pull(db, request.user, parse(pullSchema, request.query));
    response.type("json").send(page);
  });
}
