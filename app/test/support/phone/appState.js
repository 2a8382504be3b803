// React Native's AppState, whose own mock has no state and never removes a listener.
import { AppState } from "react-native";

const listeners = new Set();

export function setAppState(state) {
  AppState.currentState = state;
  for (const listener of [...listeners]) listener(state);
}

beforeEach(() => {
  listeners.clear();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === "change") listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});
