import { getProductLabel } from "@drumside/domain/products/product.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

/** The active products with the lot `id` in their recipe, or packs of the coffee `id`. */
function listDependentProducts(records, id) {
  return records
    .list("products")
    .filter(({ isArchived }) => !isArchived)
    .filter(
      ({ coffeeId, recipe }) =>
        coffeeId === id || recipe.some(({ lotId }) => lotId === id),
    );
}

const buildInUsePrompt = (noun, products) => ({
  icon: "archive-outline",
  title: `This ${noun} is in use`,
  message: [
    "The roast plan will keep using it for:",
    ...products.map(getProductLabel),
  ].join("\n• "),
  confirmLabel: "Archive anyway",
});

/** Asks only about a record in use, because the same button undoes it. */
export default function ArchiveButton({
  command,
  noun,
  record: { id, isArchived },
}) {
  const engine = useEngine();
  const askConfirmation = useConfirm();

  async function toggleArchived() {
    const products = listDependentProducts(engine.getRecords(), id);
    const needsPrompt = !isArchived && products.length > 0;
    if (
      needsPrompt &&
      !(await askConfirmation(buildInUsePrompt(noun, products)))
    ) {
      return;
    }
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
