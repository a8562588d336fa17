import { useController } from "react-hook-form";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import { useHasFeature } from "../../hooks/useFeatures.js";
import { useRecordPicker } from "../../hooks/useRecordPicker.js";
import OptionalLotField from "./OptionalLotField.js";

/** The lot that takes over from a recipe's item. It is a button until one is chosen. */
export default function FollowingLotField({ name }) {
  const picker = useRecordPicker("lots", { title: "Which lot follows?" });
  const { field } = useController({ name });
  const hasBuying = useHasFeature("buying");

  async function pickLot() {
    const lot = await picker.pickItem();
    if (lot) field.onChange(lot.id);
  }

  if (field.value) {
    return (
      <OptionalLotField name={name} label="Followed by" placeholder="Choose" />
    );
  }
  if (!hasBuying) return null;
  return (
    <Row>
      <Button
        isCompact
        variant="text"
        icon="return-down-forward-outline"
        label="Name the lot that follows"
        onPress={pickLot}
      />
    </Row>
  );
}
