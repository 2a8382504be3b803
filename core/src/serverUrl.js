const ADDRESS =
  /^(https?:\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[\w./~-]*)?$/i;

/** A typed server address in one spelling, or null. Without a scheme it is https. */
export function readServerUrl(typed) {
  const [, scheme = "https://", host, port = "", path = ""] =
    ADDRESS.exec(typed.trim()) ?? [];
  return host
    ? (scheme + host).toLowerCase() + port + path.replace(/\/+$/, "")
    : null;
}
