import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import { useFormat } from "../../hooks/useFormat.js";
import { colors, spacing } from "../../theme/index.js";

/** A Card with `kg` beside its title. */
export default function WeightCard({ kg, ...cardProps }) {
  const { formatWeight } = useFormat();
  const weight = (
    <AppText variant="cardTitle" color={colors.primary}>
      {formatWeight(kg)}
    </AppText>
  );
  return <Card accessory={weight} gap={spacing.tiny} {...cardProps} />;
}
