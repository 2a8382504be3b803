import { tabNamed } from "../Common/Icon";
import { More } from "./More";

export const mainTabs = {
  More: {
    screen: More,
    linking: "more",
    options: tabNamed("More", "dots-horizontal"),
  },
};
