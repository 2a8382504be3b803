import { calendarDateOf } from "@acquisition-crm/core";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { newTask } from "../../test/support/crmEdits";
import { newContact, newProperty } from "../../test/support/edits";
import {
  agree,
  fillIn,
  launchDemo,
  openTab,
  press,
  seed,
  stored,
} from "./support/app";
import { pickDate } from "./support/phone/datePicker";

const RealDate = Date;
// The longest day, when the clocks go back.
const DAY_MS = 25 * 3_600_000;

function inDays(days) {
  const date = new Date();
  date.setDate(date.getDate() + days);
  return calendarDateOf(date);
}

const heading = (name) => screen.queryByRole("heading", { name });

beforeEach(async () => {
  await launchDemo();
  await openTab("Tasks");
});

afterEach(() => {
  global.Date = RealDate;
});

test("open tasks are grouped into Overdue, Today and Later", async () => {
  expect(screen.getByText("No open tasks")).toBeOnTheScreen();
  await seed(
    newTask({ title: "Next week", dueDate: inDays(7) }),
    newTask({ title: "Tomorrow", dueDate: inDays(1) }),
    newTask({ title: "Now", dueDate: inDays(0) }),
    newTask({ title: "Yesterday", dueDate: inDays(-1) }),
    newTask({ title: "Settled", dueDate: inDays(-1), status: "done" }),
  );

  for (const name of ["Overdue · 1", "Today · 1", "Later · 2"])
    expect(heading(name)).toBeOnTheScreen();
  expect(
    screen
      .getAllByRole("checkbox")
      .map(({ props }) => props.accessibilityLabel),
  ).toEqual(["Yesterday", "Now", "Tomorrow", "Next week"]);
});

test("a task is overdue when the app comes back on the next day", async () => {
  await seed(newTask({ title: "Now", dueDate: inDays(0) }));
  expect(heading("Today · 1")).toBeOnTheScreen();

  // Tasks opened last, so the last listener is its own.
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  global.Date = class extends RealDate {
    constructor(...moment) {
      super(...(moment.length > 0 ? moment : [RealDate.now() + DAY_MS]));
    }
  };
  act(() => onChange("active"));
  expect(heading("Overdue · 1")).toBeOnTheScreen();
});

test("a new task takes a title, a picked date, a property and a contact", async () => {
  const [property, contact] = [newProperty(), newContact()];
  await seed(property, contact);
  await press("Add task");
  await press("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Required");

  await fillIn({ Title: "Send the offer" });
  await pickDate("Due date", new Date(2031, 11, 31, 23, 59));
  await pickDate("Due date", new Date(2040, 0, 1), "dismissed");
  await press("Property: None");
  await press(/^Lindenstraße 12/);
  await press("Contact: None");
  await press(/^Broker/);
  await press("Save");

  expect(
    await screen.findByText("31 Dec 2031 · Lindenstraße 12 · Broker"),
  ).toBeOnTheScreen();
  expect(await stored("Task")).toMatchObject([
    { dueDate: "2031-12-31", propertyId: property.id, contactId: contact.id },
  ]);
});

test("checking a task, even twice, logs it once, and it can be found and reopened", async () => {
  const property = newProperty();
  await seed(
    property,
    newTask({ title: "Prüfen", propertyId: property.id }),
    newTask({ title: "Other", status: "done" }),
  );
  const checkbox = screen.getByRole("checkbox", { name: "Prüfen" });
  await act(async () => {
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
  });
  expect(await screen.findByText("No open tasks")).toBeOnTheScreen();
  expect(await stored("Activity")).toMatchObject([
    { type: "task", text: "Completed: Prüfen", propertyId: property.id },
  ]);

  await press("Done", "radio");
  await fillIn({ "Search tasks": "pruf" });
  expect(screen.getByRole("checkbox")).toBeChecked();
  await press("Prüfen", "checkbox");
  await press("Open", "radio");
  expect(screen.getByRole("checkbox", { name: "Prüfen" })).not.toBeChecked();
});

test("a task is edited and deleted", async () => {
  const contact = newContact();
  await seed(contact, newTask({ title: "Call", contactId: contact.id }));
  await press(/^Call/);
  await fillIn({ Title: "Call again" });
  await press("Clear contact");
  await press("Save");
  expect(await stored("Task")).toMatchObject([
    { title: "Call again", dueDate: "2027-01-06", contactId: null },
  ]);

  await press(/^Call again/);
  await press("Delete task");
  await agree("Delete");
  expect(await screen.findByText("No open tasks")).toBeOnTheScreen();
});
