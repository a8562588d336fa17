import { getProductRole } from "@drumside/domain/products/coffee.js";
import {
  formatProductPrice,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import Button from "../../../components/Button.js";
import MenuRow from "../../../components/MenuRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import LinkPacksOffer from "./LinkPacksOffer.js";
import { useAddPack } from "./useAddPack.js";

/** Links to the name and price of `product` and of each of its packs. */
export default function ProductLinks({ product }) {
  const format = useFormat();
  const addPack = useAddPack();
  const packs = useRecordsWhere("products", "coffeeId", product.id);
  return (
    <RowsCard
      title="Sold as"
      items={[product, ...packs.filter(({ isArchived }) => !isArchived)]}
      renderRow={(item) => (
        <MenuRow
          key={item.id}
          title={getProductLabel(item)}
          subtitle={joinDetails(item.sku, item.isArchived && "Archived")}
          value={formatProductPrice(item, format)}
          routeName="ProductEditor"
          params={{ productId: item.id }}
        />
      )}
    >
      <LinkPacksOffer isShown={({ coffee }) => coffee.id === product.id} />
      {getProductRole(product) === "coffee" && (
        <Button
          label="Add a pack size"
          icon="add"
          variant="secondary"
          isCompact
          onPress={() => addPack(product)}
        />
      )}
    </RowsCard>
  );
}
