import { getProductRole } from "@drumside/domain/products/coffee.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { getUnitKg, getUnitLabel } from "@drumside/domain/products/units.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../../components/table/columns.js";
import { statuses } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ListScreen from "./ListScreen.js";

const getRoleLabel = (product) =>
  statuses.productRole[getProductRole(product)].label;

const getPackLabel = ({ unit, isCoffee }) =>
  isCoffee ? getUnitLabel(unit) : "";

const createLayout = ({ format: { formatMoney } }) => ({
  columns: [
    defineColumn("Name", ({ name }) => name, { flex: 2 }),
    defineColumn("SKU", ({ sku }) => sku),
    defineColumn("Kind", getRoleLabel),
    defineNumberColumn(
      "Pack size",
      ({ unit }) => getUnitKg(unit).toNumber(),
      (_, product) => getPackLabel(product),
    ),
    defineNumberColumn("List price", ({ unitPrice }) => unitPrice, formatMoney),
  ],
  describeCard: (product) => ({
    title: getProductLabel(product),
    value: formatMoney(product.unitPrice),
    subtitle: joinDetails(product.sku, getPackLabel(product)),
  }),
});

export default function ProductTableScreen() {
  return (
    <ListScreen
      kind="products"
      title="Products"
      icon="pricetag-outline"
      searchPlaceholder="Name or SKU"
      createLayout={createLayout}
      addLabel="New product"
      recordRouteName="ProductEditor"
      idParam="productId"
    />
  );
}
