/** In a tab of its own, since a webmail handler would otherwise replace this page. */
export async function openInOtherApp(url) {
  window.open(url, "_blank", "noopener,noreferrer");
}
