// Jest has no dynamic import without a flag, so the charts load through `require`.
jest.mock("../../src/components/Calculation/loadCharts", () => ({
  loadCharts: async () => require("../../src/components/Calculation/charts"),
}));
