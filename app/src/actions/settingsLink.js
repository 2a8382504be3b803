import { openAppSettings } from "../services/device/settingsLink";
import { attempt } from "./records";

export const openSettings = () =>
  attempt("The settings did not open.", openAppSettings);
