import { screen } from "@testing-library/react-native";
import { newContact } from "../../test/support/edits";
import { ContactCard } from "../src/components/Contacts/ContactCard";
import { launchDemo, openTab, press, seed, stored } from "./support/app";

jest.mock("../src/components/Contacts/ContactCard", () => ({
  ContactCard: jest.fn(),
}));

const PROBLEM = "This screen ran into a problem";

beforeEach(async () => {
  ContactCard.mockImplementation(() => {
    throw new Error("Broken on purpose");
  });
  await launchDemo();
  await seed(newContact());
  await openTab("Contacts");
  // React reports what a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  await press(/^Broker/);
});

afterEach(() => console.error.mockRestore());

test("a screen that crashes shows a way back, and nothing is lost", async () => {
  expect(screen.getByText(PROBLEM)).toBeOnTheScreen();
  await press("Go back");
  expect(screen.getByRole("button", { name: /^Broker/ })).toBeOnTheScreen();
  expect(await stored("Contact")).toHaveLength(1);
});

test("Try again shows the screen once the cause is gone", async () => {
  await press("Try again");
  expect(screen.getByText(PROBLEM)).toBeOnTheScreen();

  ContactCard.mockReturnValue(null);
  await press("Try again");
  expect(screen.getByText("History")).toBeOnTheScreen();
});
