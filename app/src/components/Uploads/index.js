import { Uploads } from "./Uploads";

export const screens = {
  Uploads: {
    screen: Uploads,
    linking: "uploads",
    options: { title: "Uploads" },
  },
};
