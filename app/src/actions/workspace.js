import { ENTITIES } from "@acquisition-crm/core";
import { recordsStored } from "../reducers/records";
import { syncStatusChanged } from "../reducers/sync";
import { recoverPickedPhotos } from "./photos";
import { locateWaitingAddresses } from "./places";
import { loadRecords } from "./records";
import { showUploads } from "./uploads";

// These grow without bound, so the screens that show them load their own part.
const LOADED_ON_DEMAND = ["Activity", "Answer", "Media"];

/** Fills the store from a workspace that has just opened, and keeps it up to date. */
export const showWorkspace = (workspace) => async (dispatch) => {
  const { records, sync } = workspace;
  records.events.on("stored", (changes) => dispatch(recordsStored(changes)));
  sync?.events.on("status", (status) => dispatch(syncStatusChanged(status)));
  sync?.events.on("synced", () => dispatch(locateWaitingAddresses()));

  const entities = ENTITIES.filter(
    (entity) => !LOADED_ON_DEMAND.includes(entity),
  );
  await Promise.all(entities.map((entity) => dispatch(loadRecords(entity))));
  await dispatch(showUploads(workspace));
  workspace.catchUp();
  dispatch(recoverPickedPhotos());
};
