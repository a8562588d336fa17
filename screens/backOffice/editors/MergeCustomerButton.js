import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import { findLookalike } from "@drumside/domain/records/findLookalike.js";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useEngine } from "../../../hooks/useWorkspace.js";
import StandingChoiceSheet from "./StandingChoiceSheet.js";

const getLabel = ({ name, code }) => `${name} (${code})`;

const listStandingOrders = (records, customer) =>
  records
    .findBy("standingOrders", "customerId", customer.id)
    .filter(({ isArchived }) => !isArchived);

function describeStandingOrders([keptSide, duplicateSide], archived) {
  if (duplicateSide.standingOrders.length === 0) return null;
  if (keptSide.standingOrders.length === 0) {
    return "Its standing order moves too, and goes on as before.";
  }
  if (archived.length === 0) return "Both standing orders go on.";
  const { customer } =
    archived === keptSide.standingOrders ? keptSide : duplicateSide;
  return `The standing order of ${customer.code} is archived. Deliveries that are already confirmed stay.`;
}

const buildPrompt = (duplicate, kept, standingText) => ({
  icon: "git-merge-outline",
  title: `Merge into ${kept.name}?`,
  message: [
    `The orders, interactions and prices of ${getLabel(duplicate)} move to ${getLabel(kept)}, and the old code and label open it.`,
    standingText,
    `Where both have a price or a contact detail, that of ${kept.code} stays. This cannot be undone.`,
  ]
    .filter(Boolean)
    .join("\n\n"),
  confirmLabel: "Merge customers",
});

/** The other active customers, with the likely duplicate first. */
function listCandidates(customers, { id, name }) {
  const others = customers.filter((other) => other.id !== id);
  const lookalike = findLookalike(others, { field: "name", text: name });
  return lookalike ? [...new Set([lookalike, ...others])] : others;
}

export default function MergeCustomerButton({ customer }) {
  const engine = useEngine();
  const openSheet = useSheet();
  const askConfirmation = useConfirm();
  const customers = useRecordsWhere("customers", "isArchived", false);
  const candidates = listCandidates(customers, customer);
  const { pickItem } = useRecordPicker("customers", {
    title: "Which customer stays?",
    items: candidates,
  });

  async function requestMerge() {
    const kept = await pickItem();
    if (!kept) return;
    const sides = [kept, customer].map((owner) => ({
      customer: owner,
      standingOrders: listStandingOrders(engine.getRecords(), owner),
    }));
    const archived = sides.every((side) => side.standingOrders.length > 0)
      ? await openSheet(StandingChoiceSheet, { sides })
      : [];
    if (!archived) return;
    const standingText = describeStandingOrders(sides, archived);
    if (!(await askConfirmation(buildPrompt(customer, kept, standingText)))) {
      return;
    }
    await engine.submitChange(mergeCustomer, {
      id: customer.id,
      keptCustomerId: kept.id,
      archivedStandingOrderIds: archived.map(({ id }) => id),
    });
  }

  if (candidates.length === 0) return null;
  return (
    <Button
      label="Merge with a duplicate"
      icon="git-merge-outline"
      variant="secondary"
      onPress={requestMerge}
    />
  );
}
