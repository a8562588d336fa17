import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { StyleSheet } from "react-native";
import ListRow from "../../components/ListRow.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { spacing } from "../../theme/index.js";
import BagSummary from "../bagging/BagSummary.js";
import FreshnessPill from "./FreshnessPill.js";

/** The weight to take from a batch, with the batch's age. */
export default function DrawRow({ batch, kg, bags, detail }) {
  const { formatWeight } = useFormat();
  return (
    <ListRow
      title={getBatchTitle(batch)}
      subtitle={detail}
      value={formatWeight(kg)}
    >
      <BagSummary kg={kg} bags={bags} />
      <Row style={styles.pills}>
        <FreshnessPill batch={batch} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: spacing.tiny } });
