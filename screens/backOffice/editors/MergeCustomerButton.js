import { mergeCustomer } from "@drumside/domain/customers/mergeCustomer.js";
import { findLookalike } from "@drumside/domain/records/findLookalike.js";
import Button from "../../../components/Button.js";
import { useConfirm } from "../../../hooks/useConfirm.js";
import { useRecordPicker } from "../../../hooks/useRecordPicker.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { useEngine } from "../../../hooks/useWorkspace.js";

const getLabel = ({ name, code }) => `${name} (${code})`;

const buildPrompt = (duplicate, kept) => ({
  icon: "git-merge-outline",
  title: `Merge into ${kept.name}?`,
  message: [
    `The orders, interactions and prices of ${getLabel(duplicate)} move to ${getLabel(kept)}, and the old code and label open it.`,
    `Where both have a price or a contact detail, that of ${kept.code} stays. This cannot be undone.`,
  ].join("\n\n"),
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
  const askConfirmation = useConfirm();
  const customers = useRecordsWhere("customers", "isArchived", false);
  const candidates = listCandidates(customers, customer);
  const { pickItem } = useRecordPicker("customers", {
    title: "Which customer stays?",
    items: candidates,
  });

  async function requestMerge() {
    const kept = await pickItem();
    if (!kept || !(await askConfirmation(buildPrompt(customer, kept)))) return;
    await engine.submitChange(mergeCustomer, {
      id: customer.id,
      keptCustomerId: kept.id,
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
