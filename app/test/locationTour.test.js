import {
  createPathConfigForStaticNavigation,
  getStateFromPath,
} from "@react-navigation/native";
import { act, screen, waitFor } from "@testing-library/react-native";
import {
  STOPS_OUTSIDE,
  STOPS_SIGNED_IN,
  TOUR_EDITS,
} from "../../e2e/support/tourStops";
import { RootStack } from "../App";
import "../src/services/backgroundCatchUp";
import {
  boardIsOpen,
  goBack,
  launch,
  navigation,
  press,
  pressOn,
  relaunch,
  seed,
  submitLogin,
  syncNow,
} from "./support/app";
import { backend } from "./support/backend";
import { wakeInBackground } from "./support/phone/backgroundFetch";
import { gps } from "./support/phone/location";
import { startViewing } from "./support/viewingSteps";

function screensOf({ config: { screens, groups = {} } }) {
  const lists = [screens, ...Object.values(groups).map((each) => each.screens)];
  return lists
    .flatMap((list) => Object.entries(list ?? {}))
    .flatMap(([name, item]) => {
      const content = item.screen ?? item;
      return content.config ? screensOf(content) : [name];
    });
}

const screens = createPathConfigForStaticNavigation(RootStack, {}, true);

const expectWebViewWithoutGeolocation = () =>
  waitFor(() =>
    expect(screen.UNSAFE_getByType("WebView").props.geolocationEnabled).toBe(
      false,
    ),
  );

async function visit({ name, path, shows }) {
  const state = getStateFromPath(path, { screens });
  await act(async () => navigation.resetRoot(state));
  expect(navigation.getCurrentRoute().name).toBe(name);
  // The street view is another party's page, which must not get at the position either.
  if (name === "StreetView") await expectWebViewWithoutGeolocation();
  else await screen.findAllByText(shows);
}

const stop = (name) => STOPS_SIGNED_IN.find((each) => each.name === name);

test("the tour has a stop for every screen of the navigator", () => {
  const toured = [...STOPS_OUTSIDE, ...STOPS_SIGNED_IN].map(({ name }) => name);
  expect(toured.sort()).toEqual(screensOf(RootStack).sort());
});

test("check 8: no screen, sync or background task asks for the position, and “Start viewing” asks once", async () => {
  launch();
  await screen.findByText("Try demo");
  for (const each of [...STOPS_OUTSIDE].reverse()) await visit(each);
  await submitLogin("Create account");
  await boardIsOpen();
  await seed(...TOUR_EDITS);
  await syncNow();
  for (const each of STOPS_SIGNED_IN) await visit(each);
  backend.requests.length = 0;
  await act(wakeInBackground);
  expect(backend.requests).toContain("GET /sync/pull");
  await visit(stop("Viewings"));
  expect(gps.calls).toEqual([]);

  await startViewing();
  await screen.findByText(/^Position saved/);
  expect(gps.calls.splice(0)).toEqual([
    "requestForegroundPermissionsAsync",
    "hasServicesEnabledAsync",
    "getCurrentPositionAsync",
  ]);

  await relaunch();
  await boardIsOpen();
  await visit(stop("Viewings"));
  for (const index of [0, 1]) {
    await pressOn(
      screen.getAllByRole("button", { name: /Resume viewing/ })[index],
    );
    await press("Summary");
    await goBack();
  }
  expect(gps.calls).toEqual([]);
});
