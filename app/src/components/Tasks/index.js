import { tabNamed } from "../Common/Icon";
import { TaskEdit } from "./TaskEdit";
import { Tasks } from "./Tasks";

export const mainTabs = {
  Tasks: {
    screen: Tasks,
    linking: "tasks",
    options: { ...tabNamed("Tasks", "check-circle"), headerShown: false },
  },
};

export const screens = {
  TaskEdit: {
    screen: TaskEdit,
    linking: "tasks/edit/:taskId?",
    options: ({ route }) => ({
      title: route.params?.taskId ? "Edit task" : "New task",
    }),
  },
};
