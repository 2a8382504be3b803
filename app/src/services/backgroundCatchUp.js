// Importing this defines the background task. It shares the open workspace with the screens, if any.
import { systemClock } from "./clock";
import { runInBackground } from "./device/backgroundTask";
import { isOnline } from "./device/connectivity";
import { currentWorkspace, restoreSession } from "./session";

// iOS ends an app whose task has not answered after 30 s, and wakes it less often from then on.
const TIME_ALLOWED_MS = 25_000;

async function catchUp() {
  await restoreSession();
  const { sync, uploads } = currentWorkspace() ?? {};
  if (!sync) return false;

  const { pending } = await sync.status();
  const hadWork = pending + uploads.list().length > 0;
  uploads.setOnline(await isOnline());
  await Promise.all([sync.run(), uploads.run()]);
  return hadWork;
}

runInBackground(
  () =>
    new Promise((resolve, reject) => {
      const cancel = systemClock.after(TIME_ALLOWED_MS, () => resolve(true));
      catchUp().finally(cancel).then(resolve, reject);
    }),
);
