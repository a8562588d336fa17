import {
  calculateUsage,
  getCorrectedRoastTime,
  getRoastTime,
  listShortfalls,
} from "@drumside/domain/production/roastWeights.js";
import { Fragment } from "react";
import { useController, useWatch } from "react-hook-form";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { useValidInputs } from "./useValidInputs.js";

function useShortfalls(batch) {
  const context = { at: useEngine().getServerTime(), roastery: useRoastery() };
  const roastDate = useWatch({ name: "roastDate" });
  const usage = calculateUsage(useValidInputs(), batch?.inputs);
  return listShortfalls(
    useRecordSet(),
    usage,
    batch
      ? getCorrectedRoastTime(batch, roastDate, context)
      : getRoastTime(roastDate, context),
  );
}

/** Offers a correction for each lot whose books hold less than the roast uses. */
export default function ShortfallNotices({ batch }) {
  const { formatWeight } = useFormat();
  const { value: lotIds, onChange } = useController({
    name: "correctedLotIds",
  }).field;
  return useShortfalls(batch).map(({ lot, kg }) => {
    const isCorrected = lotIds.includes(lot.id);
    const otherIds = lotIds.filter((id) => id !== lot.id);
    return (
      <Fragment key={lot.id}>
        <Notice
          tone={isCorrected ? "violet" : "amber"}
          message={
            isCorrected
              ? `A correction of +${formatWeight(kg)} on ${lot.code} is saved with this roast.`
              : `The books are ${formatWeight(kg)} short of ${lot.code}. Add another lot, or correct the books.`
          }
        />
        <Button
          label={isCorrected ? "Remove the correction" : `Correct ${lot.code}`}
          variant="secondary"
          isCompact
          onPress={() =>
            onChange(isCorrected ? otherIds : [...otherIds, lot.id])
          }
        />
      </Fragment>
    );
  });
}
