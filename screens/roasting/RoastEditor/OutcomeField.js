import { useWatch } from "react-hook-form";
import SegmentField from "../../../components/form/SegmentField.js";

const OPTIONS = [
  { value: "good", label: "Good" },
  { value: "hold", label: "Hold" },
  { value: "reject", label: "Reject" },
];

const HINTS = {
  hold: "It waits on the shelf, and fills no order until it is released.",
  reject: "It uses its green and fills no order.",
};

/** A recorded batch is held or released on its own screen. */
export default function OutcomeField({ isCorrection }) {
  const outcome = useWatch({ name: "outcome" });
  return (
    <SegmentField
      name="outcome"
      label="How did it turn out?"
      options={OPTIONS.filter(({ value }) => !isCorrection || value !== "hold")}
      hint={HINTS[outcome]}
    />
  );
}
