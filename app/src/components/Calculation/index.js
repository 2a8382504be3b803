import { tabNamed } from "../Common/Icon";
import { Calculation } from "./Calculation";

export const propertyTabs = {
  Calculation: {
    screen: Calculation,
    linking: "calculation",
    options: tabNamed("Calculation", "calculator-variant-outline"),
  },
};
