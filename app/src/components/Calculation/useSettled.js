import { startTransition, useEffect, useState } from "react";

/**
 * Follows `value` once it has stood for `ms`, in a render that gives way to the next keystroke.
 * When `cue` changes, it follows at once.
 */
export function useSettled(value, ms, cue) {
  const [settled, setSettled] = useState({ value, cue });
  if (settled.cue !== cue) setSettled({ value, cue });

  useEffect(() => {
    if (value === settled.value) return;
    const follow = () => startTransition(() => setSettled({ value, cue }));
    const timer = setTimeout(follow, ms);
    return () => clearTimeout(timer);
  }, [value, settled, ms, cue]);
  return settled.value;
}
