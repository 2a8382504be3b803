// The one module that may learn where the person is. Only starting a viewing calls it.
import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Platform } from "react-native";

const FIX_WAIT_MS = 20_000;
// A fix from just before the tap was taken on the same spot.
const FRESH_MS = 10_000;
const BROWSER_DENIED = 1;

const NO_FIX = { outcome: "noFix" };

const found = ({ coords: { latitude, longitude, accuracy } }) => ({
  outcome: "found",
  fix: {
    lat: latitude,
    lng: longitude,
    // The phones report 0 or less when they do not know.
    accuracy: accuracy > 0 ? Math.ceil(accuracy) : null,
  },
});

// A browser asks and locates in one call, and starts the time-out once the person has agreed.
const locateInBrowser = () =>
  getCurrentPositionAsync({
    accuracy: Accuracy.High,
    maximumAge: 0,
    timeout: FIX_WAIT_MS,
  }).then(found, ({ code }) =>
    code === BROWSER_DENIED ? { outcome: "denied" } : NO_FIX,
  );

async function freshFix() {
  const askedAt = Date.now();
  // Timers rest in the background, so a fix can come long after the wait, from somewhere else.
  const inTime = () => Date.now() - askedAt <= FIX_WAIT_MS;
  const isFresh = ({ timestamp }) => timestamp >= askedAt - FRESH_MS;
  const ask = () =>
    getCurrentPositionAsync({
      accuracy: Accuracy.High,
      mayShowUserSettingsDialog: false,
    });

  let position = await ask();
  // iOS may answer first with the last position that it knew.
  if (!isFresh(position) && inTime()) position = await ask();
  return isFresh(position) && inTime() ? found(position) : NO_FIX;
}

async function locateOnPhone() {
  const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
  // Before the permission is judged: with services off, iOS reports it as denied.
  if (!(await hasServicesEnabledAsync())) return { outcome: "servicesOff" };
  if (!granted) return { outcome: canAskAgain ? "denied" : "blocked" };

  let timer;
  const givenUp = new Promise((resolve) => {
    timer = setTimeout(resolve, FIX_WAIT_MS, NO_FIX);
  });
  return Promise.race([freshFix(), givenUp]).finally(() => clearTimeout(timer));
}

/**
 * Asks for the when-in-use permission and one position. It never rejects. `outcome` is "found",
 * with `fix: { lat, lng, accuracy }`, or "denied", "blocked", "servicesOff" or "noFix".
 */
export const locateOnce = () =>
  Platform.OS === "web"
    ? locateInBrowser()
    : locateOnPhone().catch(() => NO_FIX);
