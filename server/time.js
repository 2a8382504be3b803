export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** No request outlives this. It lets a large file through a very slow link. */
export const LONGEST_REQUEST = HOUR;

export const toIso = (ms) => new Date(ms).toISOString();
