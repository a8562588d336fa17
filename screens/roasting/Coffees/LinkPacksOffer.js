import {
  getProductLabel,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { findUnlinkedPacks } from "@drumside/domain/products/unlinkedPacks.js";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

export default function LinkPacksOffer({ product }) {
  const engine = useEngine();
  const records = useRecordSet();
  const unlinked = findUnlinkedPacks(records, product);
  if (!unlinked) return null;
  const { coffee, bags } = unlinked;

  const linkPacks = () =>
    engine.submitChanges(
      updateProduct,
      bags.map(({ id }) => ({
        id,
        coffeeId: coffee.id,
        recipe: [],
        blendOf: [],
      })),
    );

  return (
    <>
      <Notice
        tone="amber"
        message={`The recipe and the batches of ${getProductLabel(coffee)} do not count for ${bags.map(getProductLabel).join(" or ")}.`}
      />
      <Button
        label={
          bags.length > 1 ? "Make them its pack sizes" : "Make it a pack size"
        }
        variant="secondary"
        isCompact
        onPress={linkPacks}
      />
    </>
  );
}
