jest.mock("expo-mail-composer", () => require("./phone/mail"));
jest.mock("@react-native-community/datetimepicker", () =>
  require("./phone/datePicker"),
);
