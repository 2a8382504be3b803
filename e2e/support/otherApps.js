/** Keeps `tel:` and `mailto:` links inside the page. Gives a function that lists them. */
export async function catchLinks(page) {
  await page.addInitScript(() => {
    window.caughtLinks = [];
    window.open = (url) => void window.caughtLinks.push(url);
  });
  return () => page.evaluate(() => window.caughtLinks);
}
