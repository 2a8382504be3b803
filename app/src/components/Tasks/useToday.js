import { calendarDateOf } from "@acquisition-crm/core";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const MINUTE_MS = 60_000;

// One timer set for midnight would miss a change of time zone, and timers sleep in the background.
function onEachMinute(listener) {
  let timer;
  function tick() {
    clearTimeout(timer);
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
    listener();
  }
  tick();
  const appState = AppState.addEventListener("change", tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

const today = () => calendarDateOf(new Date());

/** Today's date in the device's time zone. It changes at midnight. */
export const useToday = () => useSyncExternalStore(onEachMinute, today);
