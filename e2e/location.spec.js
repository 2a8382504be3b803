import {
  addProperty,
  agree,
  button,
  goBack,
  openTab,
  press,
  register,
  shown,
  signIn,
  tryDemo,
} from "./support/steps.js";
import { expect, test } from "./support/test.js";
import { tour } from "./support/tour.js";
import { STOPS_SIGNED_IN } from "./support/tourStops.js";
import { rate, ratingButton, startViewing } from "./support/viewingSteps.js";

const pathOf = (screen) =>
  STOPS_SIGNED_IN.find(({ name }) => name === screen).path;

/** Gives a list that collects every location call and permission query, across reloads. */
async function watchLocationCalls(page) {
  const calls = [];
  await page.exposeFunction("logLocationCall", (name) => calls.push(name));
  await page.addInitScript(() => {
    for (const [{ prototype }, name] of [
      [Geolocation, "getCurrentPosition"],
      [Geolocation, "watchPosition"],
      [Permissions, "query"],
    ]) {
      const original = prototype[name];
      prototype[name] = function (...args) {
        window.logLocationCall(name);
        return original.apply(this, args);
      };
    }
  });
  return calls;
}

test.use({
  permissions: ["camera", "geolocation"],
  geolocation: { latitude: 52.5024, longitude: 13.39524, accuracy: 12 },
});

test("check 8: no screen asks for the position, and “Start viewing” asks once", async ({
  page,
  server,
}) => {
  const calls = await watchLocationCalls(page);
  await tour(page, server);
  await page.goto(pathOf("SyncStatus"));
  const pull = page.waitForResponse(/\/sync\/pull/);
  await press(page, "Sync now");
  await pull;
  await page.goto(pathOf("Viewings"));
  await expect(button(page, "Start viewing")).toBeVisible();
  expect(calls).toEqual([]);

  await startViewing(page);
  await expect(shown(page, "Position saved, to within 12 m.")).toBeVisible();
  expect(calls).toEqual(["getCurrentPosition"]);

  await page.reload();
  await press(page, "Summary");
  await expect(shown(page, "39 m")).toBeVisible();
  await page.goto(pathOf("Viewings"));
  await button(page, /Resume viewing/)
    .first()
    .click();
  await expect(button(page, "Take photo")).toBeVisible();
  expect(calls).toEqual(["getCurrentPosition"]);
});

test("a position becomes the property's, and is removed from the viewing on every device", async ({
  page,
  secondDevice,
}) => {
  const login = await register(page);
  await addProperty(page);
  await startViewing(page);
  await press(page, "Summary");
  const viewingUrl = page.url();
  await press(page, "Use as the property's position");
  await expect(shown(page, "0 m")).toBeVisible();

  await signIn(secondDevice, login);
  const showsOnSecondDevice = (text) =>
    expect(async () => {
      await secondDevice.goto(viewingUrl);
      await expect(shown(secondDevice, /^(Step 1|Started)/)).toBeVisible({
        timeout: 3000,
      });
      if (await button(secondDevice, "Summary").isVisible())
        await press(secondDevice, "Summary");
      await expect(shown(secondDevice, text)).toBeVisible({ timeout: 3000 });
    }).toPass();
  await showsOnSecondDevice("52.50240, 13.39524");

  await press(page, "Remove position");
  await agree(page, "Remove");
  await showsOnSecondDevice("No position is stored.");

  await goBack(page);
  await openTab(page, "Overview");
  await expect(shown(page, /52\.50240, 13\.39524/)).toBeVisible();
});

test("a refused position gets its line, and the viewing goes on", async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await tryDemo(page);
  await addProperty(page);
  await startViewing(page);
  await expect(shown(page, "No position: you did not allow it.")).toBeVisible();
  await rate(page, 3);
  await expect(ratingButton(page, 3)).toBeChecked();
});
