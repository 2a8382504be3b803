import { startTransition, useEffect, useState } from "react";
import { useSelector } from "react-redux";
import { selectIsOnline } from "../../reducers/sync";
import { loadCharts } from "./loadCharts";

// The figures are painted before the chart library is read.
const AFTER_FIGURES_MS = 50;

/** The module `charts`, or null until it has loaded. */
export function useCharts() {
  const [charts, setCharts] = useState(null);
  const online = useSelector(selectIsOnline);

  useEffect(() => {
    if (charts) return;
    const load = () =>
      loadCharts().then(
        (loaded) => startTransition(() => setCharts(loaded)),
        // Only a browser fetches it. It tries again on reconnecting; the numbers show meanwhile.
        () => {},
      );
    const timer = setTimeout(load, AFTER_FIGURES_MS);
    return () => clearTimeout(timer);
  }, [charts, online]);

  return charts;
}
