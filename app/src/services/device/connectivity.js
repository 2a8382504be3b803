import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// Android reads the state in the midst of the change, and often reports the one before it.
const SETTLED_MS = 2000;

// Only a hint: a connected phone may reach nothing, and `isInternetReachable` checks nothing.
const reportsNetwork = ({ isConnected }) => isConnected !== false;

export const isOnline = async () =>
  reportsNetwork(await getNetworkStateAsync());

/** Calls `listener(online)` at each change of the network. Returns a function that stops it. */
export function watchConnectivity(listener) {
  let secondLook = null;

  function report(online) {
    clearTimeout(secondLook);
    const look = setTimeout(async () => {
      const settled = await isOnline();
      if (secondLook === look && settled !== online) report(settled);
    }, SETTLED_MS);
    secondLook = look;
    listener(online);
  }

  const subscription = addNetworkStateListener((state) =>
    report(reportsNetwork(state)),
  );
  return () => {
    subscription.remove();
    clearTimeout(secondLook);
    secondLook = null;
  };
}
