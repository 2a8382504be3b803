import { generatedUnits } from "../bench/support/largeAccount.js";
import { newProperty } from "../test/support/edits.js";
import { seriousViolations } from "./support/axe.js";
import {
  openCalculation,
  scenarioPage,
  swipeTo,
} from "./support/calculation.js";
import { seedAccount } from "./support/seed.js";
import { button, field, fillIn, keyFigure, press } from "./support/steps.js";
import { expect, test } from "./support/test.js";

test.use({ locale: "de-DE", viewport: { width: 320, height: 568 } });

async function openLargeDeal(page, server, units = 12) {
  const deal = newProperty({
    purchasePrice: 3_800_000,
    yearBuilt: 1970,
    plotArea: 900,
    landValuePerM2: 800,
  });
  await openCalculation(
    page,
    await seedAccount(server, [deal, ...generatedUnits(deal.id, units)]),
  );
}

const cutOffTexts = (view) =>
  view.evaluate((root) =>
    [...root.querySelectorAll("[dir]")]
      .filter((text) => text.scrollWidth > text.clientWidth)
      .map((text) => text.value ?? text.textContent),
  );

const heightsOf = (page) =>
  page
    .getByTestId(/ sections$/)
    .evaluateAll((views) =>
      views.flatMap((view) => [view.clientHeight, view.scrollHeight]),
    );

test("at 320 px no figure is cut off, and both pages are equally high", async ({
  page,
  server,
}) => {
  await openLargeDeal(page, server);
  await fillIn(page, {
    "What-if price": "11.800.000",
    Equity: "1.800.000",
    "Management per month": "345,67",
    "Current rent of Flat 1": "625,555",
  });
  await expect(page.getByRole("alert")).toContainText("ambiguous");
  await expect(keyFigure(page, "Cash flow −48.443,67\u00a0€")).toBeVisible();
  expect(await cutOffTexts(scenarioPage(page, "current"))).toEqual([]);

  await swipeTo(page, "target");
  expect(await cutOffTexts(scenarioPage(page, "target"))).toEqual([]);
  const heights = await heightsOf(page);
  expect(heights.slice(2)).toEqual(heights.slice(0, 2));
});

test("a long list of rents starts folded, and unfolds on both pages", async ({
  page,
  server,
}) => {
  await openLargeDeal(page, server, 40);
  await expect(field(page, "Current rent of Flat 5")).toHaveCount(0);
  await press(page, "Show 30 more of 40");
  await press(page, "Show all 40 units");
  await swipeTo(page, "target");
  await expect(field(page, "Target rent of Flat 40")).toBeVisible();
});

test("the charts are drawn, and axe finds nothing serious", async ({
  page,
  server,
}) => {
  await openLargeDeal(page, server);
  await expect(
    page.getByRole("img", { name: /^Debt by year/ }).locator("path"),
  ).toHaveCount(29);
  await expect(page.getByTestId("donut").first().locator("path")).toHaveCount(
    4,
  );
  await press(page, "Lower the price");
  expect(await seriousViolations(page)).toEqual([]);
  await press(page, /^Breaks even/);
  await expect(button(page, "Close")).toBeVisible();
  await expect.poll(() => seriousViolations(page)).toEqual([]);
});
