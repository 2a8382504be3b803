import { noticeShown } from "../reducers/notice";
import { activity, saveEdits } from "./records";

const withStatus = ({ id }, status) => ({
  entity: "Task",
  id,
  fields: { status },
});

// The row leaves the list at once, so a notice says where it went.
const saveAndTell =
  (notice, ...edits) =>
  async (dispatch) => {
    if (await dispatch(saveEdits(...edits))) dispatch(noticeShown(notice));
  };

export function completeTask(task) {
  const { title, propertyId, contactId } = task;
  return saveAndTell(
    `Moved to Done: ${title}`,
    withStatus(task, "done"),
    activity("task", `Completed: ${title}`, { propertyId, contactId }),
  );
}

export const reopenTask = (task) =>
  saveAndTell(`Open again: ${task.title}`, withStatus(task, "open"));
