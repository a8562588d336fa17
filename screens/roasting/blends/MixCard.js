import Button from "../../../components/Button.js";
import Pill from "../../../components/Pill.js";
import Row from "../../../components/Row.js";
import ValueCard from "../../../components/ValueCard.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { spacing, statuses } from "../../../theme/index.js";
import WeightTable from "../WeightTable.js";
import MixSheet from "./MixSheet.js";
import { useMixProposal } from "./useMixProposal.js";

/** A plan row's blend as a step of the day. */
export default function MixCard({ row: { product, mixKg, components } }) {
  const openSheet = useSheet();
  const records = useRecordSet();
  const { formatWeight } = useFormat();
  const { shortages } = useMixProposal().proposeInputs(product.id, mixKg);
  const isReady = shortages.length === 0;
  const getName = ({ coffeeId }) => records.get("products", coffeeId).name;
  return (
    <ValueCard
      title={product.name}
      value={formatWeight(mixKg)}
      gap={spacing.small}
    >
      <WeightTable
        rows={components.map((item) => ({ label: getName(item), kg: item.kg }))}
      />
      <Row isWrapping>
        {isReady && <Pill {...statuses.mix.ready} />}
        {shortages.map((item) => (
          <Pill
            key={item.coffeeId}
            {...statuses.mix.waiting}
            label={`Waits for ${getName(item)}`}
          />
        ))}
      </Row>
      <Button
        label="Mix"
        aria-label={`Mix ${product.name}`}
        icon={statuses.plan.mix.icon}
        variant={isReady ? "primary" : "secondary"}
        isCompact
        onPress={() =>
          openSheet(MixSheet, { productId: product.id, kg: mixKg })
        }
      />
    </ValueCard>
  );
}
