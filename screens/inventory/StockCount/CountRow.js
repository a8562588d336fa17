import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Column from "../../../components/Column.js";
import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import Pill from "../../../components/Pill.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { spacing } from "../../../theme/index.js";

function DifferencePill({ differenceKg }) {
  const { formatWeight } = useFormat();
  if (differenceKg.eq(0)) {
    return <Pill label="Matches the books" tone="green" icon="checkmark" />;
  }
  const weight = formatWeight(differenceKg.abs());
  return differenceKg.lt(0) ? (
    <Pill label={`${weight} short`} tone="amber" icon="arrow-down" />
  ) : (
    <Pill label={`${weight} over`} tone="sky" icon="arrow-up" />
  );
}

/** `comparison` is an item of `compareCounts`. */
export default function CountRow({ comparison, error, onEdit }) {
  const { lot, entry, expectedKg, differenceKg, endKg } = comparison;
  const { formatWeight, formatWeightDelta } = useFormat();
  return (
    <>
      <ListRow
        title={lot.code}
        subtitle={`On the books ${formatWeight(expectedKg)}\nCounted ${formatWeight(entry.countedKg)}`}
        value={endKg.lt(0) ? "Count again" : `Ends at ${formatWeight(endKg)}`}
        onPress={() => onEdit({ lot, entry })}
      >
        {!endKg.eq(entry.countedKg) && (
          <AppText variant="secondary">
            {formatWeightDelta(endKg.minus(entry.countedKg))} since you counted
          </AppText>
        )}
        <Column style={styles.pill}>
          <DifferencePill differenceKg={differenceKg} />
        </Column>
      </ListRow>
      {error && (
        <Column style={styles.error}>
          <Notice tone="red" message={error} />
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: { alignItems: "flex-start", marginTop: spacing.tiny },
  error: { marginBottom: spacing.gap },
});
