import { findCustomerPrice } from "@drumside/domain/customers/customerPrices.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import RecordPills from "../../../components/RecordPills.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecords, useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import CustomerPriceSheet from "../CustomerPriceSheet.js";

export default function PricesCard({ customerId }) {
  const openSheet = useSheet();
  const { formatMoney } = useFormat();
  const productPicker = useRecordPicker("products");
  const records = useRecordSet();
  const items = useRecords("products").flatMap((product) => {
    const price = findCustomerPrice(records, {
      customerId,
      productId: product.id,
    });
    return price ? { product, price } : [];
  });

  function editPrice(product) {
    openSheet(CustomerPriceSheet, { customerId, productId: product.id });
  }

  async function addPrice() {
    const product = await productPicker.pickItem();
    if (product) editPrice(product);
  }

  const addButton = (
    <Button
      label="Add"
      aria-label="Add a price"
      icon="add"
      variant="secondary"
      isCompact
      onPress={addPrice}
    />
  );
  if (items.length === 0) {
    return (
      <Card title="Prices" accessory={addButton}>
        <AppText variant="secondary">This customer pays list prices.</AppText>
      </Card>
    );
  }
  return (
    <RowsCard
      title="Prices"
      accessory={addButton}
      items={items}
      renderRow={({ product, price }) => (
        <ListRow
          key={price.id}
          title={getProductLabel(product)}
          subtitle={`List price ${formatMoney(product.unitPrice)}`}
          value={formatMoney(price.unitPrice)}
          onPress={() => editPrice(product)}
        >
          <RecordPills record={{ ...price, isArchived: product.isArchived }} />
        </ListRow>
      )}
    />
  );
}
