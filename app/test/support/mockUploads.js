jest.mock("expo-background-fetch", () => require("./phone/backgroundFetch"));
jest.mock("expo-task-manager", () => require("./phone/backgroundFetch"));
jest.mock("expo-crypto", () => require("./phone/crypto"));
jest.mock("expo-file-system", () => require("./phone/fileSystem"));
jest.mock("expo-file-system/legacy", () => require("./phone/fileSystem"));
jest.mock("expo-image-manipulator", () => require("./phone/imageManipulator"));

// Loaded here, so that their hooks are in place even if a test is the first to import them.
require("./phone/disk");
