import { counted } from "@acquisition-crm/core";

/** The sync status in a few words. */
export function describeSync(sync) {
  const { online, running, pending, failed, lastSyncAt, error } = sync;
  const parts = [
    !online && "Offline",
    pending > 0 && `${counted(pending, "change")} pending`,
    failed > 0 && `${counted(failed, "change")} failed`,
  ].filter(Boolean);

  if (parts.length > 0) return parts.join(" · ");
  if (running) return "Syncing…";
  if (error) return "The last sync did not finish";
  return lastSyncAt ? "Up to date" : "Not synced yet";
}
