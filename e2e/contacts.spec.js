import { BROKER } from "../test/support/crmEdits.js";
import { newContact, newProperty } from "../test/support/edits.js";
import { catchLinks } from "./support/otherApps.js";
import { seedAccount } from "./support/seed.js";
import {
  agree,
  button,
  field,
  fillIn,
  goBack,
  openTab,
  press,
  register,
  shown,
  signIn,
} from "./support/steps.js";
import { expect, test } from "./support/test.js";

test("check 11: an e-mail goes out as typed and appears in the contact's history", async ({
  page,
}) => {
  const links = await catchLinks(page);
  await register(page);
  await openTab(page, "Contacts");
  await expect(shown(page, "No contacts yet")).toBeVisible();
  await press(page, "Add contact");
  await fillIn(page, {
    Name: BROKER.name,
    Phone: BROKER.phone,
    "E-mail": BROKER.email,
  });
  await press(page, "Save");

  await press(page, /^mueller@example.com/);
  await fillIn(page, { Subject: "Größe & Preis\nHaus 2" });
  await field(page, "Subject").press("Enter");
  await page.keyboard.type("1+1\nGruß");
  await button(page, "Send").dblclick();
  await expect(page.getByRole("article")).toHaveText([
    /E-mail written to Jürgen Müller: Größe & Preis/,
  ]);
  expect(await links()).toEqual([
    "mailto:mueller@example.com?subject=Gr%C3%B6%C3%9Fe%20%26%20Preis%0D%0AHaus%202&body=1%2B1%0D%0AGru%C3%9F",
  ]);

  await page.reload();
  await expect(page.getByRole("article")).toHaveCount(1);
});

test("offline, a contact is linked, called from the property, and unlinked", async ({
  page,
  server,
}) => {
  const links = await catchLinks(page);
  const edits = [newProperty(), newContact(BROKER), newContact()];
  await signIn(page, await seedAccount(server, edits));
  await press(page, /^Lindenstraße 12/);
  await server.stop();

  await openTab(page, "Contacts");
  await press(page, "Link contact");
  await page.getByRole("searchbox", { name: "Find a contact" }).fill("muller");
  await press(page, /^Jürgen Müller/);
  await expect(button(page, "Unlink Jürgen Müller")).toBeVisible();
  await press(page, /^Jürgen Müller/);
  await press(page, /^\+49/);
  expect(await links()).toEqual(["tel:+49301234567"]);
  await expect(page.getByRole("article")).toHaveText([/Lindenstraße 12/]);

  await goBack(page);
  await press(page, "Unlink Jürgen Müller");
  await agree(page, "Unlink");
  await expect(shown(page, "No contacts linked yet")).toBeVisible();
  await openTab(page, "Activities");
  await expect(page.getByRole("article")).toHaveText([/Called Jürgen Müller/]);
  await server.start();
});

test("the longest name stays inside a 320 px screen, and its contact can be deleted", async ({
  page,
  server,
}) => {
  const name = "W".repeat(300);
  await page.setViewportSize({ width: 320, height: 568 });
  await signIn(
    page,
    await seedAccount(server, [newContact({ name, company: name })]),
  );
  await openTab(page, "Contacts");
  await press(page, /^WWW/);
  const { x, width } = await page.getByRole("heading", { name }).boundingBox();
  expect(x + width).toBeLessThanOrEqual(320);

  await press(page, "Edit");
  await fillIn(page, { Company: "Half typed" });
  await press(page, "Delete contact");
  await agree(page, "Delete");
  await expect(shown(page, "No contacts yet")).toBeVisible();
});

test("the new-contact form has its own address", async ({ page }) => {
  await register(page);
  await openTab(page, "Contacts");
  await press(page, "Add contact");
  await expect(page).toHaveURL(/contacts\/edit$/);
  await page.reload();
  await expect(field(page, "Name")).toBeVisible();
});
