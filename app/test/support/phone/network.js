const listeners = new Set();
let isConnected = true;

export const getNetworkStateAsync = async () => ({ isConnected });

export function addNetworkStateListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export const hasNetwork = () => isConnected;

export function setNetwork(connected) {
  isConnected = connected;
  for (const listener of listeners) listener({ isConnected });
}

beforeEach(() => {
  isConnected = true;
});
