import { AppState } from "react-native";

/** Calls `listener(inForeground)` at each change. Returns a function that stops it. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}
