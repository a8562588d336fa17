import LotDetailScreen from "../../screens/inventory/LotDetail/LotDetailScreen.js";

export const INVENTORY_ROUTES = {
  LotDetail: { component: LotDetailScreen, path: "lots/:lotId" },
};
