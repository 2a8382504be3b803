import { v4 as newId } from "uuid";
import { problemShown } from "../reducers/notice";
import {
  fieldsTyped,
  recordsStored,
  selectUnsaved,
  typingSaved,
} from "../reducers/records";
import { currentWorkspace } from "../services/session";

/** Runs `work(workspace)` and tells the person if it fails. Resolves to whether it worked. */
export const attempt = (failure, work) => async (dispatch) => {
  try {
    await work(currentWorkspace());
    return true;
  } catch (error) {
    dispatch(problemShown(`${failure} ${error.message}`));
    return false;
  }
};

/** Saves `{ entity, id, fields }` edits in one transaction. Resolves to whether it worked. */
export const saveEdits = (...edits) =>
  attempt("Not saved.", ({ records }) => records.save(edits));

export const deleteRecord = (entity, id) =>
  saveEdits({ entity, id, fields: { deleted: true } });

/**
 * For a keystroke: shows the edit at once and writes it behind. `fields` must be valid and name
 * the record's parent. What a failed write held goes out again with the next keystroke.
 */
export const saveWhileTyping = (edit) => async (dispatch, getState) => {
  dispatch(fieldsTyped(edit));
  const unsaved = {
    ...edit,
    fields: selectUnsaved(getState(), edit.entity, edit.id),
  };
  if (await dispatch(saveEdits(unsaved))) dispatch(typingSaved(unsaved));
};

/** Brings stored records into the store, such as `("Media", { viewingId })`. */
export const loadRecords = (entity, where) => async (dispatch) => {
  const records = await currentWorkspace().records.list(entity, where);
  dispatch(recordsStored(records.map((record) => ({ entity, record }))));
};

/** The edit that logs an Activity now. `about` is `{ propertyId, contactId }`, or one of them. */
export const activity = (type, text, about) => ({
  entity: "Activity",
  id: newId(),
  fields: { ...about, type, text, at: new Date().toISOString() },
});
