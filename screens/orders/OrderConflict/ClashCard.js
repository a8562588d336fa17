import Card from "../../../components/Card.js";
import Segments from "../../../components/Segments.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { describeClash } from "./describeClash.js";

export default function ClashCard({ clash, choice, onChoose }) {
  const records = useRecordSet();
  const format = useFormat();
  const { title, mine, theirs } = describeClash(clash, { records, format });
  return (
    <Card title={title}>
      <Segments
        canWrap
        label={title}
        options={[
          { value: "mine", label: `Mine: ${mine}` },
          { value: "theirs", label: `Theirs: ${theirs}` },
        ]}
        value={choice}
        onChange={onChoose}
      />
    </Card>
  );
}
