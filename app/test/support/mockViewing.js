jest.mock("expo-av", () => require("./phone/audio"));
jest.mock("expo-camera", () => require("./phone/camera"));
jest.mock("expo-image-picker", () => require("./phone/picker"));
jest.mock("expo-keep-awake", () => require("./phone/keepAwake"));
jest.mock("expo-location", () => require("./phone/location").expoLocation);
jest.mock("expo-media-library", () => require("./phone/gallery"));
