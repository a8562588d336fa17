import { isLotNeeded } from "@drumside/domain/buying/followingLots.js";
import { isExpectedLot } from "@drumside/domain/inventory/lot.js";
import { getProductLabel } from "@drumside/domain/products/product.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** The active products whose recipe needs the lot `id`, or packs and blends of the coffee `id`. */
function listDependentProducts(records, id) {
  const lot = records.get("lots", id);
  return records
    .list("products")
    .filter(({ isArchived }) => !isArchived)
    .filter(
      ({ coffeeId, recipe, blendOf }) =>
        coffeeId === id ||
        (lot && isLotNeeded(recipe, lot)) ||
        blendOf.some((item) => item.coffeeId === id),
    );
}

function describeUse(noun, products) {
  if (products.length === 0) return null;
  return {
    title: `This ${noun} is in use`,
    message: [
      "The roast plan will keep using it for:",
      ...products.map(getProductLabel),
    ].join("\n• "),
  };
}

function describeStock(lot, { formatWeight, today }) {
  if (!lot || !isPositive(lot.onHandKg)) return null;
  const weight = formatWeight(lot.onHandKg);
  return isExpectedLot(lot, today)
    ? {
        title: `${weight} of this lot is expected`,
        message:
          "Reports will count it from its arrival date. If it is not coming, correct its opening stock to 0 first.",
      }
    : {
        title: `This lot still holds ${weight}`,
        message:
          "It leaves Inventory and stock counts, but reports keep its weight and value. If the coffee is gone, adjust the stock to 0 first.",
      };
}

/** Null unless the record `id` holds stock or is in use. */
function buildPrompt(records, { id, noun }, format) {
  const warnings = [
    describeStock(records.get("lots", id), format),
    describeUse(noun, listDependentProducts(records, id)),
  ].filter(Boolean);
  if (warnings.length === 0) return null;
  return {
    icon: "archive-outline",
    title: warnings[0].title,
    message: warnings.map(({ message }) => message).join("\n\n"),
    confirmLabel: "Archive anyway",
  };
}

/** Asks only if there is a warning, because the same button undoes it. */
export default function ArchiveButton({
  command,
  noun,
  record: { id, isArchived },
}) {
  const engine = useEngine();
  const askConfirmation = useConfirm();
  const format = useFormat();

  async function toggleArchived() {
    const prompt =
      !isArchived && buildPrompt(engine.getRecords(), { id, noun }, format);
    if (prompt && !(await askConfirmation(prompt))) return;
    await engine.submitChange(command, { id, isArchived: !isArchived });
  }

  return (
    <>
      <Button
        label={`${isArchived ? "Restore" : "Archive"} ${noun}`}
        icon={isArchived ? "arrow-undo-outline" : "archive-outline"}
        variant={isArchived ? "secondary" : "danger"}
        onPress={toggleArchived}
      />
      <AppText variant="secondary" align="center">
        {isArchived
          ? `This ${noun} is archived, and hidden from everyday lists.`
          : "Archiving hides it from everyday lists. Nothing is deleted."}
      </AppText>
    </>
  );
}
