// The whole app, used by the names that a person sees.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { createNavigationContainerRef } from "@react-navigation/native";
import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from "@testing-library/react-native";
import { App } from "../../App";
import { closeWorkspace, currentWorkspace } from "../../src/services/session";

export const LOGIN = { email: "buyer@example.com", password: "correct horse" };

export const navigation = createNavigationContainerRef();

beforeEach(() => AsyncStorage.clear());
afterEach(() => act(closeWorkspace));

export const launch = () => render(<App navigationRef={navigation} />);

/** Ends the app and starts it again, with only what was stored. */
export async function relaunch() {
  screen.unmount();
  await closeWorkspace();
  launch();
}

// What a touch sets off ends in promises, so each step lets those settle.
export const pressOn = (element) =>
  act(async () => void fireEvent.press(element));

export const press = async (name, role = "button") =>
  pressOn(await screen.findByRole(role, { name }));

export const openTab = async (name) =>
  pressOn(await screen.findByLabelText(name));

export const agree = async (name) =>
  pressOn(
    within(await screen.findByTestId("confirm")).getByRole("button", { name }),
  );

export const goBack = () => act(async () => navigation.goBack());

export async function fillIn(texts) {
  for (const [name, text] of Object.entries(texts)) {
    const input = await screen.findByLabelText(name);
    await act(async () => void fireEvent.changeText(input, text));
  }
}

export async function submitLogin(action, { email, password } = LOGIN) {
  await press(action);
  await fillIn({ "E-mail": email, Password: password });
  await press(action);
}

export const boardIsOpen = () =>
  screen.findByRole("button", { name: "Add property" });

export async function launchSignedIn() {
  launch();
  await submitLogin("Create account");
  await boardIsOpen();
}

export async function launchDemo() {
  launch();
  await press("Try demo");
  await boardIsOpen();
}

/** From the Board to the new property's Overview. */
export async function addProperty(texts) {
  await press("Add property");
  await fillIn({
    Title: "Lindenstraße 12",
    "Purchase price": "300000",
    ...texts,
  });
  await press("Save");
  await screen.findByRole("button", { name: "Delete property" });
}

/** Stores `{ entity, id, fields }` edits without going through the screens. */
export const seed = (...edits) =>
  act(() => currentWorkspace().records.save(edits));

export const stored = (entity, where) =>
  currentWorkspace().records.list(entity, where);

export const syncNow = () => act(() => currentWorkspace().sync.run());
