import { Fragment } from "react";
import { useController } from "react-hook-form";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import { useFormat } from "../../../hooks/useFormat.js";

/** Offers a correction for each lot whose books hold less than the roast uses. */
export default function ShortfallNotices({ shortfalls }) {
  const { formatWeight } = useFormat();
  const { value: lotIds, onChange } = useController({
    name: "correctedLotIds",
  }).field;
  return shortfalls.map(({ lot, kg }) => {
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
