// Joins a workspace to this device: its files, its network and its foreground.
import { accountKey } from "@acquisition-crm/core";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { systemClock } from "../clock";
import { watchConnectivity } from "../device/connectivity";
import { deleteDatabaseFile, openDatabaseFile } from "../device/databaseFile";
import { watchForeground } from "../device/foreground";
import { openWorkspace } from "../workspace";

export const DEMO_WORKSPACE = "demo";

export const workspaceNameOf = ({ serverUrl, user }) =>
  accountKey(serverUrl, user.id);

export async function openDeviceWorkspace(name, client) {
  const workspace = await openWorkspace({
    connection: await openDatabaseFile(name),
    client,
    keyValues: AsyncStorage,
    clock: systemClock,
    demo: name === DEMO_WORKSPACE,
  });

  const catchUp = () => workspace.sync?.run();
  const unwatchers = [
    watchConnectivity((online) => online && catchUp()),
    watchForeground((inForeground) => inForeground && catchUp()),
  ];

  return {
    ...workspace,
    name,
    catchUp,
    close() {
      for (const unwatch of unwatchers) unwatch();
      return workspace.close();
    },
  };
}

/** Removes a closed workspace's records and files. It can be repeated. */
export async function wipeDeviceWorkspace(name) {
  // Opening it first finds the cursor's key, and a file that does not exist cannot be deleted.
  const workspace = await openDeviceWorkspace(name, null);
  await workspace.cursor.remove();
  await workspace.close();
  await deleteDatabaseFile(name);
}
