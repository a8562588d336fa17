import { createContext, memo, use, useMemo } from "react";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import RecordList from "../../../components/RecordList.js";
import { colors, spacing } from "../../../theme/index.js";

// RecordList hands its items no other props.
const CardContext = createContext(null);

const RecordCard = memo(function RecordCard({ item: record }) {
  const { describeCard, Pills, onPress } = use(CardContext);
  const { title, value, subtitle } = describeCard(record);
  return (
    <Card
      title={title}
      accessory={
        <AppText variant="cardTitle" color={colors.primary}>
          {value}
        </AppText>
      }
      gap={spacing.tiny}
      onPress={() => onPress(record)}
    >
      <AppText variant="secondary">{subtitle}</AppText>
      <Pills record={record} />
    </Card>
  );
});

/** The narrow-screen counterpart of Table. */
export default function RecordCards({
  rows,
  describeCard,
  Pills,
  empty,
  onRowPress,
}) {
  const cardProps = useMemo(
    () => ({ describeCard, Pills, onPress: onRowPress }),
    [describeCard, Pills, onRowPress],
  );
  return (
    <CardContext value={cardProps}>
      <RecordList items={rows} ItemComponent={RecordCard} empty={empty} />
    </CardContext>
  );
}
