import { listComponentIds } from "@drumside/domain/products/blendRecipe.js";
import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import { getBatchTitle, isVoided } from "@drumside/domain/shelf/batch.js";
import {
  compareBatches,
  getStockProduct,
} from "@drumside/domain/shelf/shelves.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { createSearch } from "@drumside/domain/values/search.js";
import { useFormContext } from "react-hook-form";
import PickerSheet from "../../../components/sheet/PickerSheet.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { joinDetails } from "../../../utils/joinDetails.js";

const searchChoices = createSearch(({ batch, coffee }) => [
  getBatchTitle(batch),
  coffee.name,
]);

/** A correction may name a batch that was on the shelf then, and is empty or held now. */
function isEligible(batch, blendBatch) {
  if (!blendBatch) return !batch.isHeld && isPositive(getLooseKg(batch));
  const { id, stockedAt } = blendBatch;
  const wasEmpty = batch.emptiedAt !== null && batch.emptiedAt < stockedAt;
  return batch.id !== id && !isVoided(batch) && !batch.isRejected && !wasEmpty;
}

/** Returns `pickBatch()`, which offers the batches that the form's `inputs` lack, the recipe's first. */
export function usePartPicker(blendBatch) {
  const openSheet = useSheet();
  const records = useRecordSet();
  const { formatDate, formatWeight } = useFormat();
  const { getValues } = useFormContext();

  function listChoices() {
    const { productId, inputs } = getValues();
    const blend = records.get("products", productId);
    const recipeIds = blend ? listComponentIds(blend) : [];
    const isInRecipe = ({ coffee }) => recipeIds.includes(coffee.id);
    return records
      .list("roastedStock")
      .filter((batch) => isEligible(batch, blendBatch))
      .filter(({ id }) => !inputs.some(({ batchId }) => batchId === id))
      .map((batch) => ({
        id: batch.id,
        batch,
        coffee: getStockProduct(records, batch.productId),
      }))
      .sort(
        (left, right) =>
          isInRecipe(right) - isInRecipe(left) ||
          compareBatches(left.batch, right.batch),
      );
  }

  return () =>
    openSheet(PickerSheet, {
      title: "Choose a batch",
      noun: "batches",
      placeholder: "Number or coffee",
      emptyMessage: "No other batch has loose coffee on the shelf.",
      items: listChoices(),
      searchItems: searchChoices,
      describeItem: ({ batch, coffee }) => ({
        title: getBatchTitle(batch),
        subtitle: joinDetails(coffee.name, formatDate(batch.roastDate)),
        value: formatWeight(getLooseKg(batch)),
      }),
    });
}
