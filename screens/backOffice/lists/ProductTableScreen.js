import { getUnitKg, getUnitLabel } from "@drumside/domain/products/units.js";
import {
  defineColumn,
  defineNumberColumn,
} from "../../../components/table/columns.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ListScreen from "./ListScreen.js";

const createLayout = ({ format: { formatMoney } }) => ({
  columns: [
    defineColumn("Name", ({ name }) => name, { flex: 2 }),
    defineColumn("SKU", ({ sku }) => sku),
    defineNumberColumn(
      "Pack size",
      ({ unit }) => getUnitKg(unit).toNumber(),
      (_, { unit }) => getUnitLabel(unit),
    ),
    defineNumberColumn("Unit price", ({ unitPrice }) => unitPrice, formatMoney),
  ],
  describeCard: ({ name, sku, unit, unitPrice }) => ({
    title: name,
    value: formatMoney(unitPrice),
    subtitle: joinDetails(getUnitLabel(unit), sku),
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
