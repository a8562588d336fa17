import { Big } from "@drumside/domain/values/decimal.js";
import { useEffect, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import WeightField from "../../../components/form/WeightField.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useMixProposal } from "./useMixProposal.js";

function describeMixable(mixableKg, neededKg, { formatWeight }) {
  if (mixableKg === null) return undefined;
  const text = `The shelf gives up to ${formatWeight(mixableKg)}.`;
  return neededKg && Big(neededKg).gt(mixableKg)
    ? `${text} The plan needs ${formatWeight(neededKg)}.`
    : text;
}

/** The weight to mix. A new weight or blend replaces the form's `inputs` with a proposal. */
export default function MixWeightField({ neededKg }) {
  const format = useFormat();
  const records = useRecordSet();
  const { setValue, clearErrors } = useFormContext();
  const [productId, totalKg] = useWatch({ name: ["productId", "totalKg"] });
  const { getMixableKg, proposeInputs } = useMixProposal();
  const { inputs, shortages } = proposeInputs(productId, totalKg);

  const proposalKey = `${productId} ${totalKg}`;
  const appliedKey = useRef(proposalKey);
  useEffect(() => {
    if (appliedKey.current === proposalKey) return;
    appliedKey.current = proposalKey;
    clearErrors("inputs");
    setValue("inputs", inputs, { shouldDirty: true });
  }, [proposalKey, inputs, setValue, clearErrors]);

  return (
    <>
      <WeightField
        name="totalKg"
        label="Weight to mix"
        hint={describeMixable(getMixableKg(productId), neededKg, format)}
      />
      {shortages.map(({ coffeeId, kg }) => (
        <Notice
          key={coffeeId}
          tone="amber"
          message={`The shelf is ${format.formatWeight(kg)} short of loose ${records.get("products", coffeeId).name}.`}
        />
      ))}
    </>
  );
}
