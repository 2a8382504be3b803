import { ApiError } from "./ApiError.js";
import { REPLIES, readReply } from "./replies.js";

// A 401 in another shape comes from a proxy or a login page, and says nothing about the token.
const isRejectedToken = (error) =>
  error.status === 401 && error.code !== "unexpected_reply";

/**
 * Gives `call(request, schema)`, which sends the bearer token and refreshes it once on a 401.
 * A third argument is another transport for that request. `credentials` is
 * `{ tokens(), renewed(tokens), expired() }`.
 */
export function createSignedCalls({ transport, credentials }) {
  let refreshing = null;

  async function refresh() {
    const json = { refreshToken: credentials.tokens().refreshToken };
    const reply = await transport({
      method: "POST",
      path: "/auth/refresh",
      json,
    });
    const { token, refreshToken } = readReply(reply, REPLIES.tokens);
    await credentials.renewed({ token, refreshToken });
  }

  async function sendRefreshingOnce(send) {
    const { token } = credentials.tokens();
    try {
      return await send(token);
    } catch (error) {
      if (!isRejectedToken(error)) throw error;
    }
    // Another call has replaced the token. After a long suspension that one has expired too.
    if (credentials.tokens().token !== token) return sendRefreshingOnce(send);

    // Calls that fail together share one refresh.
    refreshing ??= refresh().finally(() => (refreshing = null));
    await refreshing;
    return send(credentials.tokens().token);
  }

  return async function call(request, schema, via = transport) {
    try {
      return await sendRefreshingOnce(async (token) => {
        const headers = {
          ...request.headers,
          authorization: `Bearer ${token}`,
        };
        return readReply(await via({ ...request, headers }), schema);
      });
    } catch (error) {
      if (!isRejectedToken(error)) throw error;
      credentials.expired();
      throw new ApiError("signed_out", "Your sign-in has expired.", {
        status: 401,
      });
    }
  };
}
