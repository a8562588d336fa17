import {
  getProductLabel,
  updateProduct,
} from "@drumside/domain/products/product.js";
import {
  buildLinkInputs,
  listUnlinkedPacks,
} from "@drumside/domain/products/unlinkedPacks.js";
import Button from "../../../components/Button.js";
import Column from "../../../components/Column.js";
import Notice from "../../../components/Notice.js";
import { useDerivedValue } from "../../../hooks/useDerivedValue.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import { spacing } from "../../../theme/index.js";

function describeGroups(groups) {
  const [{ coffee, bags }] = groups;
  return groups.length > 1
    ? `${groups.length} coffees, such as ${coffee.name}, come in sizes that each have their own recipe and roasted stock.`
    : `The recipe and the batches of ${getProductLabel(coffee)} do not count for ${bags.map(getProductLabel).join(" or ")}.`;
}

/** Offers to link the groups of `listUnlinkedPacks` for which `isShown` holds. */
export default function LinkPacksOffer({ isShown = () => true }) {
  const engine = useEngine();
  const groups = useDerivedValue(listUnlinkedPacks).filter(isShown);
  if (groups.length === 0) return null;
  const inputs = groups.flatMap(buildLinkInputs);
  return (
    <Column gap={spacing.small}>
      <Notice tone="amber" message={describeGroups(groups)} />
      <Button
        label={
          inputs.length > 1 ? "Make them pack sizes" : "Make it a pack size"
        }
        variant="secondary"
        isCompact
        onPress={() => engine.submitChanges(updateProduct, inputs)}
      />
    </Column>
  );
}
