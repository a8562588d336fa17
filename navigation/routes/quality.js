import CuppingDetailScreen from "../../screens/quality/CuppingDetailScreen.js";
import QualityScreen from "../../screens/quality/QualityScreen.js";

export const QUALITY_ROUTES = {
  Quality: { component: QualityScreen, path: "quality" },
  CuppingDetail: {
    component: CuppingDetailScreen,
    path: "cuppings/:cuppingId",
  },
};
