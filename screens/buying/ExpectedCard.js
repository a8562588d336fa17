import RowsCard from "../../components/RowsCard.js";
import CallOffRow from "./CallOffRow.js";
import { useExpectedCallOffs } from "./useExpectedCallOffs.js";

export default function ExpectedCard({ contracts }) {
  return (
    <RowsCard
      title="On its way"
      items={useExpectedCallOffs(contracts)}
      renderRow={(callOff) => <CallOffRow key={callOff.id} callOff={callOff} />}
    />
  );
}
