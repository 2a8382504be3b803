/**
 * An abort signal that fires after `ms` without a call of `progressed`, so that a dead
 * transfer ends and a slow one does not.
 */
export function createStallGuard(clock, ms) {
  const controller = new AbortController();
  let cancel = null;
  let ended = false;

  function progressed() {
    cancel?.();
    if (!ended) cancel = clock.after(ms, () => controller.abort());
  }
  progressed();

  return {
    signal: controller.signal,
    progressed,
    end() {
      ended = true;
      cancel();
    },
  };
}
