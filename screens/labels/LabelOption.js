import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Icon from "../../components/Icon.js";
import Row from "../../components/Row.js";
import { colors, presets, spacing } from "../../theme/index.js";

export default function LabelOption({ item }) {
  const { title, subtitle, isSelected, onToggle } = item;
  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Row gap={spacing.gap}>
        <Icon
          name={isSelected ? "checkbox" : "square-outline"}
          size={24}
          color={isSelected ? colors.primary : colors.textSecondary}
        />
        <Column gap={0} style={presets.fill}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
