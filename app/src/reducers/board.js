import {
  STAGES,
  byBoardOrder,
  formatAddress,
  searchMatcher,
  searchable,
} from "@acquisition-crm/core";
import { createSelector, lruMemoize, weakMapMemoize } from "@reduxjs/toolkit";
import { selectById } from "./records";

const byStage = (valueOf) =>
  Object.fromEntries(
    Object.keys(STAGES).map((stage) => [stage, valueOf(stage)]),
  );

/** Each stage's properties, in board order. */
export const selectColumns = createSelector(
  [(state) => selectById(state, "Property")],
  (byId) => {
    const columns = byStage(() => []);
    for (const property of Object.values(byId))
      columns[property.stage]?.push(property);
    for (const column of Object.values(columns)) column.sort(byBoardOrder);
    return columns;
  },
);

const searchTextOf = weakMapMemoize((property) =>
  searchable(`${property.title} ${formatAddress(property)}`),
);

/** Each stage's ids that match a search, in board order. */
export const selectMatchingIds = createSelector(
  [selectColumns, (_, query) => query],
  (columns, query) => {
    const matches = searchMatcher(query);
    const isShown = (property) => !query || matches(searchTextOf(property));
    return byStage((stage) =>
      columns[stage].filter(isShown).map((property) => property.id),
    );
  },
  { memoize: lruMemoize },
);
