import { AppState } from "react-native";

/** Calls `listener(inForeground)` at each change. Returns a function that stops it. */
export function watchForeground(listener) {
  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "inactive") listener(state === "active");
  });
  return () => subscription.remove();
}

/** Resolves once a system prompt has gone. iOS gives the answer while the app is still inactive. */
export const promptClosed = () =>
  new Promise((resolve) => {
    if (AppState.currentState !== "inactive") return resolve();
    const subscription = AppState.addEventListener("change", () => {
      subscription.remove();
      resolve();
    });
  });
