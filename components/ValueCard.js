import { colors, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Card from "./Card.js";

/** A Card with a formatted figure, `value`, beside its title. */
export default function ValueCard({ value, ...cardProps }) {
  const accessory = (
    <AppText variant="cardTitle" color={colors.primary}>
      {value}
    </AppText>
  );
  return <Card accessory={accessory} gap={spacing.tiny} {...cardProps} />;
}
