import { getCommand } from "@drumside/domain/changes/commands.js";
import { Refusal } from "@drumside/domain/changes/Refusal.js";
import {
  countWholeBags,
  createBag,
  getBagCount,
  getLooseKg,
} from "@drumside/domain/shelf/bags.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Notice from "../../components/Notice.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord } from "../../hooks/useRecords.js";
import { useEngine } from "../../hooks/useWorkspace.js";

/** The batch after the change, or undefined while `command` refuses `fields`. */
function predictBatch(engine, command, fields) {
  try {
    const { roastedStock } = engine.predictChange(command, fields).records;
    return roastedStock.find(({ id }) => id === fields.id);
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

/** What `batch` holds of the form's bags and of loose coffee, before and after. */
export default function BagPreview({ commandName, batch, fields }) {
  const engine = useEngine();
  const { formatWeight } = useFormat();
  const product = useRecord("products", fields.productId);
  const bag = product && createBag(product, fields.grind);
  if (!bag) return null;
  const count = getBagCount(batch.bags, bag);
  const looseKg = getLooseKg(batch);
  const changed = predictBatch(engine, getCommand(commandName), fields);

  function describeCurrent() {
    return commandName === "bagBatch"
      ? `${formatWeight(looseKg)} loose, enough for ${formatCount(countWholeBags(bag, looseKg), "bag")}.`
      : `The books show ${formatCount(count, "bag")}.`;
  }

  function describeChange() {
    const bags = `Bags ${count} → ${getBagCount(changed.bags, bag)}`;
    if (getLooseKg(changed) === looseKg) return bags;
    return `${bags}\nLoose ${formatWeight(looseKg)} → ${formatWeight(getLooseKg(changed))}`;
  }

  return <Notice message={changed ? describeChange() : describeCurrent()} />;
}
