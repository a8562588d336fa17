import { isInvoicingSetUp } from "@drumside/domain/invoicing/billingFields.js";
import { isBlend } from "@drumside/domain/products/blendRecipe.js";
import { FEATURE_NAMES } from "@drumside/domain/team/features.js";
import { memoize } from "@drumside/domain/values/collections.js";
import { useShallow } from "zustand/react/shallow";
import { selectRoastery } from "../store/selectors.js";
import { useWorkspace } from "./useWorkspace.js";

/** Selects whether an unarchived record of `kind` matches. A table is scanned once. */
function createUsageSelector(kind, isMatch = () => true) {
  const hasMatch = memoize(
    ({ byId }) =>
      [...byId.values()].some((item) => !item.isArchived && isMatch(item)),
    new WeakMap(),
  );
  return ({ tables }) => hasMatch(tables[kind]);
}

const USAGE_SELECTORS = {
  standingOrders: [createUsageSelector("standingOrders")],
  rounds: [createUsageSelector("customers", ({ round }) => round)],
  invoices: [(state) => isInvoicingSetUp(selectRoastery(state))],
  buying: [createUsageSelector("suppliers"), createUsageSelector("contracts")],
  bags: [
    createUsageSelector("products", ({ minBagCount }) => minBagCount),
    createUsageSelector("roastedStock", ({ bags }) => bags.length > 0),
  ],
  blends: [createUsageSelector("products", isBlend)],
};

const selectIsInUse = (state, name) =>
  USAGE_SELECTORS[name].some((selectUsage) => selectUsage(state));

const selectIsOn = (state, name) =>
  selectRoastery(state).features.includes(name) || selectIsInUse(state, name);

/** Whether the feature has records, which hiding it would put out of reach. */
export const useIsFeatureInUse = (name) =>
  useWorkspace((state) => selectIsInUse(state, name));

export const useHasFeature = (name) =>
  useWorkspace((state) => selectIsOn(state, name));

/** Those of `items` that name no `feature`, or one that is on. */
export function useAvailableItems(items) {
  const names = useWorkspace(
    useShallow((state) =>
      FEATURE_NAMES.filter((name) => selectIsOn(state, name)),
    ),
  );
  return items.filter(({ feature }) => !feature || names.includes(feature));
}
