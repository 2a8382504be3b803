/** A file's bytes as the server serves them, or null. */
export async function fileOnServer(server, { tokens }, id) {
  const response = await fetch(`${server.url}/media/${id}/file`, {
    headers: { authorization: `Bearer ${tokens.token}`, connection: "close" },
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  return response.ok ? bytes : null;
}
