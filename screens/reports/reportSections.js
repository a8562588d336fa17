import CoffeeRoastingCard from "./CoffeeRoastingCard.js";
import LotBalanceCard from "./LotBalanceCard.js";
import { CustomerMarginCard, ProductMarginCard } from "./marginCards.js";
import MarginSummary from "./MarginSummary.js";
import RoastingSummary from "./RoastingSummary.js";
import {
  CustomerProductSalesCard,
  CustomerSalesCard,
  ProductSalesCard,
} from "./salesCards.js";
import SalesSummary from "./SalesSummary.js";
import StockSummary from "./StockSummary.js";

const SALES_GROUPINGS = {
  customer: {
    label: "Customers",
    reportName: "sales-by-customer",
    RowCard: CustomerSalesCard,
  },
  product: {
    label: "Products",
    reportName: "sales-by-product",
    RowCard: ProductSalesCard,
  },
  both: {
    label: "Both",
    reportName: "sales-by-customer-and-product",
    RowCard: CustomerProductSalesCard,
  },
};

const MARGIN_GROUPINGS = {
  customer: {
    label: "Customers",
    reportName: "margin-by-customer",
    RowCard: CustomerMarginCard,
  },
  product: {
    label: "Products",
    reportName: "margin-by-product",
    RowCard: ProductMarginCard,
  },
};

/** A section has one `table`, or `groupings` of which the user chooses one. */
export const REPORT_SECTIONS = {
  sales: {
    label: "Sales",
    Summary: SalesSummary,
    groupings: SALES_GROUPINGS,
    emptyState: {
      icon: "receipt-outline",
      title: "No sales in this period",
      message: "An order counts on the day it ships. Try another period.",
    },
  },
  margin: {
    label: "Margin",
    Summary: MarginSummary,
    groupings: MARGIN_GROUPINGS,
    emptyState: {
      icon: "trending-up-outline",
      title: "No sales in this period",
      message: "Margin comes from the orders that shipped. Try another period.",
    },
  },
  roasting: {
    label: "Roasting",
    Summary: RoastingSummary,
    table: { reportName: "roasting", RowCard: CoffeeRoastingCard },
    emptyState: {
      icon: "flame-outline",
      title: "No roasts in this period",
      message: "Record a roast in Roast day, or try another period.",
    },
  },
  stock: {
    label: "Green stock",
    Summary: StockSummary,
    table: { reportName: "green-stock", RowCard: LotBalanceCard },
    emptyState: {
      icon: "leaf-outline",
      title: "No green stock in this period",
      message: "A lot counts from the day it arrives. Try another period.",
    },
  },
};
