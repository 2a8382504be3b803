import { act, fireEvent, screen } from "@testing-library/react-native";
import { newTask } from "../../test/support/crmEdits.js";
import { launchDemo, openTab, seed } from "./support/app";

test("a second tap on the same spot waits out the double tap, and one elsewhere does not", async () => {
  const openTasks = () => screen.getAllByRole("checkbox");
  const checkFirstTask = (timestamp, pageY) =>
    act(async () => {
      const nativeEvent = { timestamp, pageX: 30, pageY };
      fireEvent.press(openTasks()[0], { nativeEvent });
    });
  await launchDemo();
  await seed(...["A", "B", "C", "D"].map((title) => newTask({ title })));
  await openTab("Tasks");

  await checkFirstTask(1000, 200);
  await checkFirstTask(1200, 205);
  expect(openTasks()).toHaveLength(3);

  await checkFirstTask(1500, 200);
  await checkFirstTask(1600, 260);
  expect(openTasks()).toHaveLength(1);
});
