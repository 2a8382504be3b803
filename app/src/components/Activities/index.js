import { tabNamed } from "../Common/Icon";
import { Activities } from "./Activities";
import { NewNote } from "./NewNote";

export const propertyTabs = {
  Activities: {
    screen: Activities,
    linking: "activities",
    options: tabNamed("Activities", "history"),
  },
};

export const screens = {
  NewNote: {
    screen: NewNote,
    linking: "notes/:propertyId",
    options: { title: "New note" },
  },
};
