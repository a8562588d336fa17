import { RECORD_NOUNS } from "@drumside/domain/records/kinds.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import ChoiceRow from "./ChoiceRow.js";
import ImportProgress from "./ImportProgress.js";

function getObstacle({ questions, counts }) {
  if (!counts) {
    const openCount = questions.filter(
      ({ answer }) => answer === undefined,
    ).length;
    return `${formatCount(openCount, "question")} to answer. Nothing is saved yet.`;
  }
  if (counts.added + counts.changed > 0) return null;
  return counts.refused > 0
    ? "Nothing can be imported. Correct the refused rows, then choose the file again."
    : "Everything in this file is already here.";
}

export default function ReviewFooter({ subject: { kind, title }, review }) {
  const { preview, importing, skipsInvalid, setSkipsInvalid } = review;
  if (importing.isPending || preview.isFetching) {
    return <ImportProgress isSaving={importing.isPending} />;
  }
  if (preview.isError) {
    const { isFromServer, status } = preview.error;
    const isFileFault = isFromServer && status < 500;
    if (!isFileFault) {
      return <Button label="Try again" onPress={preview.refetch} />;
    }
    return (
      review.hasChoices && (
        <Button label="Choose again" onPress={review.clearChoices} />
      )
    );
  }
  const obstacle = getObstacle(preview.data);
  if (obstacle) return <Notice message={obstacle} />;

  const { added, changed, refused } = preview.data.counts;
  const refusedNoun = kind === "orders" ? "refused order" : "refused row";
  return (
    <>
      {importing.isError && (
        <Notice
          tone="red"
          message={`${importing.error.message} Importing again is safe: nothing is added twice.`}
        />
      )}
      {refused > 0 && (
        <ChoiceRow
          role="checkbox"
          label={`Skip ${formatCount(refused, refusedNoun)}`}
          isChecked={skipsInvalid}
          onPress={() => setSkipsInvalid(!skipsInvalid)}
        />
      )}
      <Button
        label={`Import ${formatCount(added + changed, RECORD_NOUNS[kind], title.toLowerCase())}`}
        icon="cloud-upload-outline"
        disabled={refused > 0 && !skipsInvalid}
        onPress={importing.mutate}
      />
    </>
  );
}
