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

function ClashCard({ clash, choice, onChoose }) {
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

/** `choices` maps the key of each answered clash to "mine" or "theirs". */
export default function ClashCards({ clashes, choices, onChange }) {
  return clashes.map((clash) => (
    <ClashCard
      key={clash.key}
      clash={clash}
      choice={choices[clash.key]}
      onChoose={(side) => onChange({ ...choices, [clash.key]: side })}
    />
  ));
}
