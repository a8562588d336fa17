import { getEarlierTime } from "../../values/dates.js";
import { addKg, subtractKgBy } from "../../values/kg.js";
import { isVoided } from "../batch.js";
import {
  createMovement,
  listMovements,
  supersedeMovement,
} from "./movements.js";

const isEntry = ({ type }) => type === "entry";

/** What making `batch` adds to it, and takes from each of its parts. */
function listEntries({ id, isRejected, roastedKg, parts }) {
  const made = { batchId: id, kg: isRejected ? 0 : roastedKg };
  return subtractKgBy([made], parts, "batchId");
}

/** Replays the shelf from the first pack that can have used `previous`, which is now `batch`. */
export function createRevision(batch, previous, context) {
  const { id: batchId, productId, stockedAt, firstStatedAt } = previous;
  const type = isVoided(batch) ? "void" : "revision";
  const at = getEarlierTime(firstStatedAt ?? stockedAt, stockedAt);
  return createMovement({ type, batchId, productId, at }, context);
}

/** The movements that put `batch` on the shelf, in place of its `previous` version if any. */
export function enterBatch(batch, previous, context) {
  const { records } = context;
  const { id, stockedAt: at } = batch;
  const stored = previous ? listMovements(records, id).filter(isEntry) : [];
  const entered = previous ? listEntries(previous) : [];
  const changes = subtractKgBy(listEntries(batch), entered, "batchId");
  return changes.flatMap(({ batchId, kg: changeKg }) => {
    const target =
      batchId === id ? batch : records.get("roastedStock", batchId);
    if (!target) return [];
    const entry = stored.find((item) => item.batchId === batchId);
    // Without its entry, the stored weight is the start, and only the change enters.
    const kg = addKg(entry?.kg ?? 0, changeKg);
    const { productId } = target;
    const fields = { type: "entry", ownerId: id, batchId, productId, at, kg };
    return supersedeMovement(entry, fields, context);
  });
}
