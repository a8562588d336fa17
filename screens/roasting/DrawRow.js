import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import FreshnessPill from "./FreshnessPill.js";

/** The weight to take from a batch, with the batch's age. */
export default function DrawRow({ batch, kg, detail }) {
  const { formatWeight } = useFormat();
  return (
    <ListRow
      title={getBatchTitle(batch)}
      subtitle={detail}
      value={formatWeight(kg)}
    >
      <Row>
        <FreshnessPill batch={batch} />
      </Row>
    </ListRow>
  );
}
