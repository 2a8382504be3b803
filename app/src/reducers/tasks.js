import {
  byDueDate,
  groupTasks,
  searchMatcher,
  searchable,
} from "@acquisition-crm/core";
import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import { selectById } from "./records";

const selectTasks = createSelector(
  [(state) => selectById(state, "Task")],
  (byId) => Object.values(byId).sort(byDueDate),
);

const searchTextOf = weakMapMemoize((task) => searchable(task.title));

/** The tasks that match a search, as `groupTasks` gives them, with the latest done task first. */
export const selectTaskGroups = createSelector(
  [selectTasks, (_, today) => today, (_, today, query) => query],
  (tasks, today, query) => {
    const matches = searchMatcher(query);
    const groups = groupTasks(
      tasks.filter((task) => !query || matches(searchTextOf(task))),
      today,
    );
    groups.done.reverse();
    return groups;
  },
  { memoize: lruMemoize },
);
