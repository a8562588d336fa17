/** The screens under More, as MenuRow's props. */
export const MORE_LINKS = {
  roastDay: {
    title: "Roast day",
    icon: "today-outline",
    routeName: "RoastDay",
  },
  stockCount: {
    title: "Stock count",
    icon: "clipboard-outline",
    routeName: "StockCount",
  },
  buying: { title: "Green buying", icon: "boat-outline", routeName: "Buying" },
  invoices: {
    title: "Invoices",
    icon: "document-text-outline",
    routeName: "Invoices",
  },
  quality: { title: "Quality", icon: "cafe-outline", routeName: "Quality" },
  reports: {
    title: "Reports",
    icon: "stats-chart-outline",
    routeName: "Reports",
  },
  syncStatus: {
    title: "Sync status",
    icon: "sync-outline",
    routeName: "SyncStatus",
  },
  backOffice: {
    title: "Back office",
    icon: "briefcase-outline",
    routeName: "BackOffice",
  },
};
