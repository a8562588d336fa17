/** Every synced record kind, with the noun that user-facing messages use. */
export const RECORD_NOUNS = {
  roasteries: "roastery",
  users: "team member",
  customers: "customer",
  interactions: "interaction",
  products: "product",
  customerPrices: "customer price",
  orders: "order",
  lots: "lot",
  adjustments: "adjustment",
  productionOrders: "production order",
  roastedStock: "batch",
  cuppings: "cupping",
  analyses: "analysis",
};

export const RECORD_KINDS = Object.keys(RECORD_NOUNS);
