import {
  listFailures,
  listProofs,
} from "@drumside/domain/delivery/attempts.js";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import ListRow from "../../components/ListRow.js";
import PrintButton from "../../components/PrintButton.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useUserName } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import { useEngine } from "../../hooks/useWorkspace.js";
import { colors, radii, statuses } from "../../theme/index.js";
import DeliveredSheet from "./DeliveredSheet.js";
import Signature from "./Signature.js";

function AttemptRow({ attempt, status: { icon, tone }, title }) {
  const { formatTimestamp } = useFormat();
  const userName = useUserName(attempt.userId);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={`${userName}, ${formatTimestamp(attempt.at)}`}
      />
      {attempt.signature && (
        <View
          accessible
          role="img"
          aria-label={`Signature of ${attempt.recipientName}`}
          style={styles.signature}
        >
          <Signature path={attempt.signature} />
        </View>
      )}
    </>
  );
}

/** What happened at the door, newest first. */
export default function ProofCard({ order }) {
  const engine = useEngine();
  const openSheet = useSheet();
  const proofs = listProofs(order).reverse();
  const failures = listFailures(order).reverse();
  if (proofs.length + failures.length === 0) return null;

  async function printDeliveryNote(outputFile) {
    // The server draws the note, so it must have the signature.
    await engine.synchronize();
    await outputFile((api) => api.fetchPackingSlips([order.id]));
  }

  function signAgain() {
    openSheet(DeliveredSheet, { orderIds: [order.id] });
  }

  return (
    <Card title="At the door">
      {proofs.map((proof) => (
        <AttemptRow
          key={proof.at}
          attempt={proof}
          status={statuses.stop.delivered}
          title={`Received by ${proof.recipientName}`}
        />
      ))}
      {failures.map((failure) => (
        <AttemptRow
          key={failure.at}
          attempt={failure}
          status={statuses.stop.failed}
          title={`Couldn't deliver: ${failure.reason}`}
        />
      ))}
      {proofs.length > 0 && (
        <PrintButton
          label="Delivery note"
          shareLabel="Share the delivery note"
          variant="secondary"
          onPress={printDeliveryNote}
        />
      )}
      {proofs.length > 0 && order.status === "confirmed" && (
        <Button
          label="Correct the name or signature"
          variant="text"
          isCompact
          onPress={signAgain}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: {
    maxWidth: 360,
    borderRadius: radii.input,
    backgroundColor: colors.surfaceTint,
  },
});
