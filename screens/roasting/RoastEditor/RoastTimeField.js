import SegmentField from "../../../components/form/SegmentField.js";
import { useFormat } from "../../../hooks/useFormat.js";

export default function RoastTimeField({ timing: { events } }) {
  const { formatTimestamp } = useFormat();
  const labels = events.map(({ at }) => `Before ${formatTimestamp(at)}`);
  return (
    <SegmentField
      name="answerIndex"
      label="When was this roasted?"
      options={[...labels, "After that"].map((label, value) => ({
        value,
        label,
      }))}
      canWrap
    />
  );
}
