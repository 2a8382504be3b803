import { newLogin } from "../test/support/device.js";
import {
  addProperty,
  agree,
  fillIn,
  goBack,
  openTab,
  press,
  shown,
  tryDemo,
} from "./support/steps.js";
import { expect, test } from "./support/test.js";

const EMPTY_BOARD = "No properties yet – add your first";
const API_PATH = /^\/(auth|account|sync|media|geocode|map|health)\b/;

test("check 12: the demo calls no server, and registering clears it", async ({
  page,
  server,
}) => {
  const calls = [];
  page.on("request", (request) => {
    const { origin, pathname } = new URL(request.url());
    if (origin !== server.url || API_PATH.test(pathname))
      calls.push(request.url());
  });

  await tryDemo(page);
  await expect(shown(page, "Demo")).toBeVisible();
  await expect(shown(page, EMPTY_BOARD)).toBeVisible();
  await addProperty(page, { Street: "Lindenstraße", City: "Berlin" });
  await goBack(page);
  for (const tab of ["Contacts", "Tasks", "More"]) await openTab(page, tab);

  const { email, password } = newLogin();
  await press(page, "Create account");
  await fillIn(page, { "E-mail": email, Password: password });
  await press(page, "Create account");
  expect(calls).toEqual([]);
  await agree(page, "Clear and register");
  await expect(shown(page, EMPTY_BOARD)).toBeVisible();
  await expect(shown(page, "Demo")).toBeHidden();

  await openTab(page, "More");
  await press(page, "Sign out");
  await press(page, "Try demo");
  await expect(shown(page, "Demo")).toBeVisible();
  await expect(shown(page, EMPTY_BOARD)).toBeVisible();
});
