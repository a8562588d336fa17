import { negateAmount } from "@drumside/domain/invoicing/amounts.js";
import { summarizeBalances } from "@drumside/domain/invoicing/balances.js";
import { Big, isPositive } from "@drumside/domain/values/decimal.js";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import {
  colors,
  gradients,
  radii,
  spacing,
  statuses,
} from "../../theme/index.js";

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };

/** What `invoices` add up to, under `label`. */
export default function BalanceCard({ label, invoices }) {
  const { formatMoney, today } = useFormat();
  const { owed, overdue } = summarizeBalances(invoices, today);
  const isCredit = Big(owed).lt(0);
  return (
    <LinearGradient
      accessible
      colors={gradients.header}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.card}
    >
      <AppText variant="label" color={colors.onPrimary}>
        {isCredit ? "In credit" : label}
      </AppText>
      <AppText variant="hero" color={colors.onPrimary}>
        {formatMoney(isCredit ? negateAmount(owed) : owed)}
      </AppText>
      {isPositive(overdue) ? (
        <Row>
          <Pill
            {...statuses.invoice.overdue}
            label={`${formatMoney(overdue)} overdue`}
          />
        </Row>
      ) : (
        <AppText color={colors.onPrimary}>Nothing is overdue</AppText>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.tiny, padding: spacing.page, borderRadius: radii.card },
});
