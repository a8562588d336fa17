import LabelsScreen from "../../screens/labels/LabelsScreen.js";

export const LABEL_ROUTES = {
  Labels: { component: LabelsScreen, path: "labels" },
};
