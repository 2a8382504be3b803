import { screen } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Linking } from "react-native";
import { BROKER, newLink, newTask } from "../../test/support/crmEdits";
import { changing, newContact, newProperty } from "../../test/support/edits";
import {
  agree,
  boardIsOpen,
  fillIn,
  launchDemo,
  openTab,
  press,
  seed,
  stored,
} from "./support/app";

const listed = () =>
  screen
    .queryAllByText(/Müller|Kaya|Zander/)
    .map(({ props }) => props.children);

async function openBroker() {
  await seed(newContact(BROKER));
  await openTab("Contacts");
  await press(/^Jürgen Müller/);
}

beforeEach(async () => {
  Linking.openURL.mockReset();
  await launchDemo();
});

test("a new contact is checked field by field, and then opens", async () => {
  await openTab("Contacts");
  expect(screen.getByText("No contacts yet")).toBeOnTheScreen();
  await press("Add contact");
  await fillIn({ Phone: "030 1234, 0171 5678", "E-mail": "mueller@" });
  await press("Save");
  expect(
    screen.getAllByRole("alert").map(({ props }) => props.children),
  ).toEqual([
    "Required",
    "Enter one number, such as +49 30 1234567",
    "Enter an address like name@example.com",
  ]);

  await fillIn({
    Name: ` ${BROKER.name} `,
    Phone: BROKER.phone,
    "E-mail": `${BROKER.email} `,
  });
  await press("Owner", "radio");
  await press("Save");
  expect(await screen.findByText("History")).toBeOnTheScreen();
  expect(await stored("Contact")).toMatchObject([{ ...BROKER, role: "owner" }]);
});

test("the list is alphabetical, filters by role, and searches without case or accents", async () => {
  await seed(
    newContact({ name: "Zander", role: "manager" }),
    newContact({ name: "Özlem Kaya", role: "owner" }),
    newContact(BROKER),
  );
  await openTab("Contacts");
  expect(listed()).toEqual(["Jürgen Müller", "Özlem Kaya", "Zander"]);

  await press("Owners", "radio");
  expect(listed()).toEqual(["Özlem Kaya"]);
  await fillIn({ "Search contacts": "MULLER jur" });
  expect(screen.getByText("No contact matches")).toBeOnTheScreen();
  await press("All", "radio");
  expect(listed()).toEqual(["Jürgen Müller"]);
});

test("the phone number opens the dialer and logs a call", async () => {
  await openBroker();
  await press(/^\+49/);
  expect(Linking.openURL.mock.calls).toEqual([["tel:+49301234567"]]);
  expect(await screen.findByText("Called Jürgen Müller")).toBeOnTheScreen();
});

test("a call that the dialer does not take is not logged", async () => {
  Linking.openURL.mockRejectedValue(new Error("Unable to open URL"));
  await openBroker();
  await press("Call");
  expect(await screen.findByText("No call was started.")).toBeOnTheScreen();
  expect(await stored("Activity")).toEqual([]);
});

test("an edit shows on the contact's page", async () => {
  await openBroker();
  await press("Edit");
  await fillIn({ Company: "Haus & Hof", Phone: "" });
  await press("Save");
  expect(await screen.findByText("Haus & Hof")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Call" })).toBeDisabled();
});

test("deleting a contact removes its links and keeps its property and task", async () => {
  const [property, contact] = [newProperty(), newContact(BROKER)];
  await seed(
    property,
    contact,
    newLink(property, contact),
    newTask({ title: "Call back", contactId: contact.id }),
  );
  await openTab("Contacts");
  await press(/^Jürgen Müller/);
  expect(screen.getByText("Lindenstraße 12")).toBeOnTheScreen();
  await press("Edit");
  await press("Delete contact");
  await agree("Delete");

  expect(await screen.findByText("No contacts yet")).toBeOnTheScreen();
  expect(await stored("PropertyContact")).toEqual([]);
  expect(await stored("Property")).toHaveLength(1);
  await openTab("Tasks");
  expect(screen.getByText("Call back")).toBeOnTheScreen();
});

test("a contact that is deleted elsewhere while it is open says so", async () => {
  await openBroker();
  const [{ id }] = await stored("Contact");
  await seed(changing({ entity: "Contact", id }, { deleted: true }));
  expect(screen.getByText("This contact is not here")).toBeOnTheScreen();
});

describe("a property's Contacts tab", () => {
  let property;

  beforeEach(async () => {
    property = newProperty();
    await seed(property, newContact(BROKER));
    await press(/^Lindenstraße 12/);
    await openTab("Contacts");
  });

  async function link(name) {
    await press("Link contact");
    await press(name);
  }

  test("links, unlinks and links again", async () => {
    await link(/^Jürgen Müller/);
    await press("Unlink Jürgen Müller");
    await agree("Unlink");
    expect(screen.getByText("No contacts linked yet")).toBeOnTheScreen();

    await link(/^Jürgen Müller/);
    expect(listed()).toEqual(["Jürgen Müller"]);
    expect(await stored("PropertyContact")).toHaveLength(1);
  });

  test("creates a contact that is linked at once, and outlives the property", async () => {
    await link("New contact");
    await fillIn({ Name: "Özlem Kaya" });
    await press("Save");
    await screen.findByRole("button", { name: "Unlink Özlem Kaya" });

    await openTab("Overview");
    await press("Delete property");
    await agree("Delete");
    await boardIsOpen();
    expect(await stored("PropertyContact")).toEqual([]);
    expect(await stored("Contact")).toHaveLength(2);
  });

  test("passes over a link whose contact has not arrived", async () => {
    await seed(newLink(property, { id: randomUUID() }));
    expect(screen.getByText("No contacts linked yet")).toBeOnTheScreen();
  });
});
