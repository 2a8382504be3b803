import { newProperty } from "../test/support/edits.js";
import { seedAccount } from "./support/seed.js";
import {
  card,
  column,
  fillIn,
  openTab,
  press,
  signIn,
} from "./support/steps.js";
import { expect, test } from "./support/test.js";

test("check 10: a card moved to Offer is there, and its Activities show the move", async ({
  page,
  server,
}) => {
  await signIn(page, await seedAccount(server, [newProperty()]));
  await press(page, "Move to…");
  await page.getByRole("radio", { name: "Offer" }).click();
  await expect(card(column(page, "Offer"), "Lindenstraße 12")).toBeInViewport();

  await press(page, /^Lindenstraße 12/);
  await openTab(page, "Activities");
  await expect(page.getByRole("article")).toHaveText([
    /Moved from New to Offer/,
  ]);
});

test("a note stays text, and reaches another device", async ({
  page,
  secondDevice,
  server,
}) => {
  const note = "<b>Roof</b> & cellar\nare dry";
  const login = await seedAccount(server, [newProperty()]);
  async function openActivities(device) {
    await signIn(device, login);
    await press(device, /^Lindenstraße 12/);
    await openTab(device, "Activities");
  }

  await openActivities(page);
  await press(page, "Add note");
  await fillIn(page, { Note: note });
  const pushed = page.waitForResponse("**/sync/push");
  await press(page, "Save");
  await pushed;

  await openActivities(secondDevice);
  await expect(secondDevice.getByRole("article")).toContainText(note);
});
