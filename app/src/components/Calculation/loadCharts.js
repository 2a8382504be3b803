import { Platform } from "react-native";

const AFTER_START_MS = 3000;

export const loadCharts = () => import("./charts");

// A browser fetches the charts, so it does that early, while it still has a connection.
if (Platform.OS === "web")
  setTimeout(() => loadCharts().catch(() => {}), AFTER_START_MS);
