import { use } from "react";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import Column from "../../components/Column.js";
import Row from "../../components/Row.js";
import SelectionMark from "../../components/SelectionMark.js";
import { presets, spacing } from "../../theme/index.js";
import { SelectionContext } from "./useSelection.js";

export default function LabelOption({ item: { id, title, subtitle } }) {
  const { selectedIds, setSelected } = use(SelectionContext);
  const isSelected = selectedIds.has(id);
  return (
    <Card
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => setSelected([id], !isSelected)}
    >
      <Row gap={spacing.gap}>
        <SelectionMark isSelected={isSelected} />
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
