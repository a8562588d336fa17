import { getStockProductId } from "@drumside/domain/products/coffee.js";
import { isDecimal, isPositive } from "@drumside/domain/values/decimal.js";
import {
  addKg,
  getExcessKg,
  getMinKg,
  sumKg,
} from "@drumside/domain/values/kg.js";
import { useFieldArray, useWatch } from "react-hook-form";
import Column from "../../../components/Column.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import CoffeeBatches from "./CoffeeBatches.js";
import StatementField from "./StatementField.js";

/** What the books say that `batch` has for the order, with what the order already holds. */
function getAvailableKg({ id, onHandKg }, { allocations }) {
  return addKg(
    onHandKg,
    sumKg(allocations.filter(({ batchId }) => batchId === id)),
  );
}

/**
 * Edits the form's `batches`, coffee by coffee. `draws` is from usePredictedDraws,
 * and `scanned` are the statements that bag labels have made.
 */
export default function BatchFields({ orderId, draws, scanned = [] }) {
  const records = useRecordSet();
  const { fields, replace, remove } = useFieldArray({ name: "batches" });
  const statements = useWatch({ name: "batches" });

  function getCoffeeId({ batchId }) {
    const batch = records.get("roastedStock", batchId);
    return batch && getStockProductId(records.get("products", batch.productId));
  }

  const isOfCoffee = (statement, { product }) =>
    getCoffeeId(statement) === getStockProductId(product);

  const sumStatedKg = (items, row) =>
    sumKg(items.filter((item) => isOfCoffee(item, row) && isDecimal(item.kg)));

  const getUnscannedKg = (row) =>
    getExcessKg(row.kg, sumStatedKg(scanned, row));

  const isOpen = (row) => isPositive(getUnscannedKg(row));

  /** Adds `batch` for the weight that is not stated yet, or else in place of the others. */
  function addBatch(row, batch) {
    const others = statements.filter(({ batchId }) => batchId !== batch.id);
    const unstatedKg = getExcessKg(
      getUnscannedKg(row),
      sumStatedKg(others, row),
    );
    const isReplacing = !isPositive(unstatedKg);
    const neededKg = isReplacing ? getUnscannedKg(row) : unstatedKg;
    const availableKg = getAvailableKg(batch, records.get("orders", orderId));
    const kg = isPositive(availableKg)
      ? getMinKg(neededKg, availableKg)
      : neededKg;
    replace([
      ...others.filter((item) => !isReplacing || !isOfCoffee(item, row)),
      { batchId: batch.id, kg },
    ]);
  }

  const renderStatements = (isIncluded) =>
    fields.map(
      (field, index) =>
        isIncluded(field) && (
          <StatementField
            key={field.id}
            name={`batches.${index}.kg`}
            batchId={field.batchId}
            onRemove={() => remove(index)}
          />
        ),
    );

  return (
    <Column gap={spacing.page}>
      {draws.filter(isOpen).map((row) => (
        <CoffeeBatches
          key={row.product.id}
          row={row}
          excessKg={getExcessKg(
            sumStatedKg(statements, row),
            getUnscannedKg(row),
          )}
          onChoose={(batch) => addBatch(row, batch)}
        >
          {renderStatements((field) => isOfCoffee(field, row))}
        </CoffeeBatches>
      ))}
      {renderStatements(
        (field) => !draws.filter(isOpen).some((row) => isOfCoffee(field, row)),
      )}
    </Column>
  );
}
