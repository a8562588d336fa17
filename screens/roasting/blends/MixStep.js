import AppText from "../../../components/AppText.js";
import Column from "../../../components/Column.js";
import MixCard from "./MixCard.js";

/** `rows` are from `listPlanMixes`. */
export default function MixStep({ rows }) {
  return (
    <Column gap={10}>
      <AppText variant="cardTitle" role="heading">
        To mix
      </AppText>
      {rows.map((row) => (
        <MixCard key={row.product.id} row={row} />
      ))}
    </Column>
  );
}
