import { startTransition, useEffect, useState } from "react";

/** Follows `value` once it has stood for `ms`, in a render that gives way to the next keystroke. */
export function useSettled(value, ms) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    if (value === settled) return;
    const timer = setTimeout(
      () => startTransition(() => setSettled(value)),
      ms,
    );
    return () => clearTimeout(timer);
  }, [value, settled, ms]);
  return settled;
}
