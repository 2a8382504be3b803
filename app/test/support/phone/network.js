const listeners = new Set();
let isConnected = true;

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const hasNetwork = () => isConnected;

/** Android's event can carry the state from before the change: pass that as `reported`. */
export function setNetwork(connected, reported = connected) {
  isConnected = connected;
  for (const listener of listeners) listener({ isConnected: reported });
}

beforeEach(() => {
  isConnected = true;
});
