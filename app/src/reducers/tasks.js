import { byDueDate, groupTasks } from "@acquisition-crm/core";
import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { selectById } from "./records";
import { searchIn } from "./searchIn";

const selectTasks = createSelector(
  [(state) => selectById(state, "Task")],
  (byId) => Object.values(byId).sort(byDueDate),
);

const matching = searchIn((task) => task.title);

/** The tasks that match a search, as `groupTasks` gives them, with the latest done task first. */
export const selectTaskGroups = createSelector(
  [selectTasks, (_, today) => today, (_, today, query) => query],
  (tasks, today, query) => {
    const groups = groupTasks(tasks.filter(matching(query)), today);
    groups.done.reverse();
    return groups;
  },
  { memoize: lruMemoize },
);
