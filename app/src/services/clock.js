/** Time as sync and uploads see it. Tests pass a clock of their own. */
export const systemClock = {
  now: () => Date.now(),
  /** Runs `callback` after `ms`, and returns a function that cancels it. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
