import { STAGES } from "#core";
import {
  addProperty,
  addUnits,
  agree,
  button,
  card,
  column,
  field,
  fillIn,
  goBack,
  keyFigure,
  openTab,
  press,
  register,
  shown,
  signIn,
  tryDemo,
} from "./support/steps.js";
import { expect, test } from "./support/test.js";

test("check 1: a new account has six empty columns and the hint", async ({
  page,
}) => {
  await register(page);
  for (const name of Object.values(STAGES))
    await expect(column(page, name)).toHaveText(name);
  await expect(shown(page, "No properties yet – add your first")).toBeVisible();
});

test("check 3: figures follow the rent as it is typed", async ({ page }) => {
  await register(page);
  await addProperty(page, { "Purchase price": "300,000" });
  await addUnits(page, [{ "Current rent": "625" }]);
  await press(page, "Add unit");
  await field(page, "Current rent").pressSequentially("625");

  await expect(keyFigure(page, "Factor 20.0")).toBeVisible();
  await expect(keyFigure(page, "Gross yield 4.55%")).toBeVisible();
});

test("twelve flats show their factor after a reload and on a second device", async ({
  page,
  secondDevice,
}) => {
  const login = await register(page);
  await addProperty(page, {
    "Purchase price": "1.800.000",
    "Year built": "1908",
  });
  await addUnits(
    page,
    Array(12).fill({
      Area: "70",
      "Current rent": "630,00",
      "Target rent": "805",
    }),
  );
  await goBack(page);
  await expect(card(page, "Lindenstraße 12")).toContainText("Factor 19.84");

  await page.reload();
  await expect(card(page, "Lindenstraße 12")).toContainText("Factor 19.84");
  await signIn(secondDevice, login);
  await expect(async () => {
    await secondDevice.reload();
    await expect(card(secondDevice, "Lindenstraße 12")).toContainText(
      "Factor 19.84",
      { timeout: 3000 },
    );
  }).toPass();
});

test("edits made while the server is down arrive once it is back", async ({
  page,
  server,
  secondDevice,
}) => {
  const login = await register(page);
  await server.stop();
  const failedPush = page.waitForEvent("requestfailed", (request) =>
    request.url().endsWith("/sync/push"),
  );
  await addProperty(page, { Title: "Saved offline" });
  await failedPush;

  const push = page.waitForResponse("**/sync/push");
  await server.start();
  await push;
  await signIn(secondDevice, login);
  await expect(card(secondDevice, "Saved offline")).toBeVisible();
});

test("bad input gets its message beside the field, and the form keeps the text", async ({
  page,
}) => {
  await tryDemo(page);
  await press(page, "Add property");
  await fillIn(page, { "Purchase price": "300.000", "Year built": "1700" });
  await press(page, "Save");

  await expect(page.getByRole("alert")).toHaveText([
    /Required/,
    /ambiguous/,
    /from 1800/,
  ]);
  await expect(field(page, "Purchase price")).toHaveValue("300.000");
});

test("leaving an edited form asks first", async ({ page }) => {
  await tryDemo(page);
  await press(page, "Add property");
  await fillIn(page, { Title: "Half typed" });
  await goBack(page);
  await agree(page, "Keep editing");
  await expect(field(page, "Title")).toHaveValue("Half typed");

  await page.goBack();
  await agree(page, "Discard");
  await expect(button(page, "Add property")).toBeVisible();
});

test("a screen's address survives a reload, and Back then leads to the Board", async ({
  page,
}) => {
  await tryDemo(page);
  await addProperty(page);
  await openTab(page, "Units");
  await page.reload();
  await expect(shown(page, "No units yet")).toBeVisible();
  await goBack(page);
  await expect(card(page, "Lindenstraße 12")).toBeVisible();
});

test("a second tab says why it cannot open, and opens once the first is closed", async ({
  page,
  context,
}) => {
  await tryDemo(page);
  await addProperty(page);
  const secondTab = await context.newPage();
  await secondTab.goto("/");
  await expect(shown(secondTab, /open in another tab/)).toBeVisible();

  await page.close();
  await press(secondTab, "Try again");
  await expect(card(secondTab, "Lindenstraße 12")).toBeVisible();
});

test("the return key moves the focus before another key can arrive", async ({
  page,
}) => {
  await tryDemo(page);
  await press(page, "Add property");
  const focused = await field(page, "Title").evaluate((input) => {
    input.dispatchEvent(
      new KeyboardEvent("keydown", { key: "Enter", bubbles: true }),
    );
    return document.activeElement.ariaLabel;
  });
  expect(focused).toBe("Purchase price");
});
