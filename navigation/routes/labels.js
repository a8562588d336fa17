export const LABEL_ROUTES = {
  Labels: {
    getComponent: () => require("../../screens/labels/LabelsScreen.js").default,
    path: "labels",
  },
};
