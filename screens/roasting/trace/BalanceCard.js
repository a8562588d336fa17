import { Big, isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import WeightTable from "../WeightTable.js";

const isNonZero = ({ kg }) => !Big(kg).eq(0);

export default function BalanceCard({ lot, balance }) {
  return (
    <Card role="group" aria-label="Balance" title="Balance">
      <WeightTable
        rows={[
          ...balance.green.filter(isNonZero),
          { label: "Green on hand", kg: lot.onHandKg, isTotal: true },
        ]}
      />
      {isPositive(balance.batchedKg) && (
        <>
          <AppText variant="overline">Where the roasted part went</AppText>
          <WeightTable
            rows={[
              ...balance.roasted.filter(isNonZero),
              {
                label: "Roasted in batches",
                kg: balance.batchedKg,
                isTotal: true,
              },
            ]}
          />
        </>
      )}
    </Card>
  );
}
