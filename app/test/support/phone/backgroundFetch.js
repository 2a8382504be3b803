// expo-background-fetch and expo-task-manager.
const defined = new Map();

/** The options of each registered task, by name. */
export const registered = new Map();

export const BackgroundFetchResult = { NoData: 1, NewData: 2, Failed: 3 };

export const defineTask = (name, executor) => void defined.set(name, executor);

export async function registerTaskAsync(name, options) {
  if (!defined.has(name)) throw new Error(`Task '${name}' is not defined`);
  registered.set(name, options);
}

/** Does what the system does when it wakes the app, and gives each task's result. */
export const wakeInBackground = () =>
  Promise.all([...registered.keys()].map((name) => defined.get(name)({})));
