import axe from "axe-core";
import { expect, test } from "./support/test.js";
import { tour } from "./support/tour.js";

test.use({ permissions: ["camera"], viewport: { width: 320, height: 568 } });

async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
    );
}

test("no screen has a serious accessibility violation", async ({
  page,
  server,
}) => {
  test.slow();
  await tour(page, server, async ({ name }) =>
    expect.soft(await seriousViolations(page), name).toEqual([]),
  );
});
