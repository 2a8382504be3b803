// Stand-ins for what is native. The app's own code, `services/device` included, runs as it is.
import { configure } from "@testing-library/react-native";
import "./mockCalculation";
import "./mockContacts";
import "./mockViewing";
import "./mockUploads";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "Icon");
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-IE", regionCode: "DE" }],
}));

jest.mock("expo-network", () => require("./phone/network"));
jest.mock("expo-sqlite", () => require("./phone/sqlite"));

jest.mock("../../src/services/api/httpTransport", () => require("./backend"));
jest.mock("../../src/services/device/defaultServer", () => ({
  defaultServerUrl: "https://crm.invalid",
}));

configure({ asyncUtilTimeout: 10_000 });
