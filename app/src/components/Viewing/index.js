import { QUESTIONS } from "@acquisition-crm/core";
import { tabNamed } from "../Common/Icon";
import { UploadBadge } from "../Common/UploadBadge";
import { Camera } from "./Camera";
import { Photo } from "./Photo";
import { Viewing } from "./Viewing";
import { Viewings } from "./Viewings";

const headerRight = () => <UploadBadge />;

export const propertyTabs = {
  Viewings: {
    screen: Viewings,
    linking: "viewings",
    options: tabNamed("Viewings", "clipboard-text-outline"),
  },
};

export const screens = {
  Viewing: {
    screen: Viewing,
    linking: "viewings/:propertyId/:viewingId",
    options: { title: "Viewing", headerRight },
  },
  ViewingCamera: {
    screen: Camera,
    linking: "viewings/:propertyId/:viewingId/camera/:questionKey",
    options: ({ route }) => ({
      title: QUESTIONS[route.params.questionKey] ?? "Camera",
      headerRight,
      // A swipe would close the camera before it can wait for a shot.
      gestureEnabled: false,
    }),
  },
  ViewingPhoto: {
    screen: Photo,
    linking: "viewings/:viewingId/photos/:mediaId",
    options: { title: "Photo", headerShown: false, animation: "fade" },
  },
};
