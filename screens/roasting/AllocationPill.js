import { StyleSheet } from "react-native";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import { spacing, statuses } from "../../theme/index.js";

/** Whether somebody named an order's batch, or the app assumed it. */
export default function AllocationPill({ isStated }) {
  return (
    <Row style={styles.pills}>
      <Pill {...statuses.allocation[isStated ? "stated" : "assumed"]} />
    </Row>
  );
}

const styles = StyleSheet.create({ pills: { marginTop: spacing.tiny } });
