import { setImmediate as settle } from "node:timers/promises";

/** A clock that moves only when told to. */
export function createFakeClock(
  start = Date.parse("2027-01-06T09:00:00.000Z"),
) {
  const timers = new Set();
  let elapsed = 0;
  let offset = start;

  return {
    now: () => offset + elapsed,
    after(ms, callback) {
      const timer = { due: elapsed + ms, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    /** Lets time pass, and runs the timers that fall due on the way. */
    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...timers]
          .filter(({ due }) => due <= end)
          .sort((a, b) => a.due - b.due);
        if (!next) break;
        timers.delete(next);
        elapsed = Math.max(elapsed, next.due);
        next.callback();
      }
      elapsed = end;
    },
    /** Sets the time of day, as a person can. Timers keep their distance. */
    jump(ms) {
      offset += ms;
    },
  };
}
