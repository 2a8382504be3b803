import { tabNamed } from "../Common/Icon";
import { Board } from "./Board";

export const mainTabs = {
  Board: {
    screen: Board,
    linking: "board",
    options: { ...tabNamed("Board", "view-column"), headerShown: false },
  },
};
