import { searchMatcher, searchable } from "@acquisition-crm/core";
import { weakMapMemoize } from "@reduxjs/toolkit";

/** Gives `(query) => (record) => boolean`. A record's text is prepared once, at its first search. */
export function searchIn(textOf) {
  const searchTextOf = weakMapMemoize((record) => searchable(textOf(record)));
  return (query) => {
    const matches = searchMatcher(query);
    return (record) => !query || matches(searchTextOf(record));
  };
}
