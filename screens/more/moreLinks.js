const defineLink = (title, icon, routeName, feature) => ({
  title,
  icon,
  routeName,
  feature,
});

/** The screens under More, as MenuRow's props and the `feature` that each needs. */
export const MORE_LINKS = {
  thisWeek: defineLink(
    "This week",
    "calendar-outline",
    "ThisWeek",
    "standingOrders",
  ),
  standingOrders: defineLink(
    "Standing orders",
    "repeat",
    "StandingOrders",
    "standingOrders",
  ),
  van: defineLink("The van", "car-outline", "Round", "rounds"),
  invoices: defineLink(
    "Invoices",
    "document-text-outline",
    "Invoices",
    "invoices",
  ),
  roastDay: defineLink("Roast day", "today-outline", "RoastDay"),
  buying: defineLink("Green buying", "boat-outline", "Buying", "buying"),
  stockCount: defineLink("Stock count", "clipboard-outline", "StockCount"),
  quality: defineLink("Quality", "cafe-outline", "Quality"),
  reports: defineLink("Reports", "stats-chart-outline", "Reports"),
  backOffice: defineLink("Back office", "briefcase-outline", "BackOffice"),
  features: defineLink("Features", "toggle-outline", "Features"),
  syncStatus: defineLink("Sync status", "sync-outline", "SyncStatus"),
};
