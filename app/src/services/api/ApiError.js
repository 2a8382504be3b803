/**
 * A call that did not succeed. `code` is the server's, or one of the client's own:
 * "network" (no reply), "unexpected_reply" (not from our server, such as a Wi-Fi login page),
 * "signed_out" and "demo". `message` can be shown to the person.
 */
export class ApiError extends Error {
  constructor(code, message, { status, fields, retryAfterMs, cause } = {}) {
    super(message, { cause });
    Object.assign(this, {
      name: "ApiError",
      code,
      status,
      fields,
      retryAfterMs,
    });
  }
}

export const networkError = (cause) =>
  new ApiError("network", "The server could not be reached.", { cause });
