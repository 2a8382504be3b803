import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

// Only a hint: a connected phone may reach nothing, and `isInternetReachable` checks nothing.
const reportsNetwork = ({ isConnected }) => isConnected !== false;

export const isOnline = async () =>
  reportsNetwork(await getNetworkStateAsync());

/** Calls `listener(online)` at each change of the network. Returns a function that stops it. */
export function watchConnectivity(listener) {
  const subscription = addNetworkStateListener((state) =>
    listener(reportsNetwork(state)),
  );
  return () => subscription.remove();
}
