import Card from "../../../components/Card.js";
import DetailList from "../../../components/DetailList.js";
import Segments from "../../../components/Segments.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { describeClash } from "./describeClash.js";

const SIDES = [
  { value: "mine", label: "Keep mine" },
  { value: "theirs", label: "Keep theirs" },
];

export default function ClashCard({ clash, choice, onChoose }) {
  const records = useRecordSet();
  const format = useFormat();
  const { title, mine, theirs } = describeClash(clash, { records, format });
  return (
    <Card title={title}>
      <DetailList details={{ Mine: mine, Theirs: theirs }} />
      <Segments
        label={title}
        options={SIDES}
        value={choice}
        onChange={onChoose}
      />
    </Card>
  );
}
