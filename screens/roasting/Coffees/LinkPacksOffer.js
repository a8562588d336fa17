import { getProductRole } from "@drumside/domain/products/coffee.js";
import {
  getProductLabel,
  updateProduct,
} from "@drumside/domain/products/product.js";
import { normalizeSearchText } from "@drumside/domain/values/search.js";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/**
 * Offers to link the bags with stock of their own to the one coffee that has
 * their name, which a spreadsheet rarely says. `product` is any of them.
 */
export default function LinkPacksOffer({ product }) {
  const engine = useEngine();
  const name = normalizeSearchText(product.name);
  const namesakes = useRecordsWhere("products", "isArchived", false).filter(
    (other) => normalizeSearchText(other.name) === name,
  );
  const listByRole = (role) =>
    namesakes.filter((other) => getProductRole(other) === role);
  const coffees = listByRole("coffee");
  const bags = listByRole("standalone");
  if (coffees.length !== 1 || bags.length === 0) return null;
  const [coffee] = coffees;

  const linkPacks = () =>
    engine.submitChanges(
      updateProduct,
      bags.map(({ id }) => ({ id, coffeeId: coffee.id })),
    );

  return (
    <>
      <Notice
        tone="amber"
        message={`The recipe and the batches of ${coffee.name} do not count for ${bags.map(getProductLabel).join(" or ")}.`}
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
