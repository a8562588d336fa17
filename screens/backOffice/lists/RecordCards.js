import { createContext, memo, use, useMemo } from "react";
import AppText from "../../../components/AppText.js";
import RecordList from "../../../components/RecordList.js";
import ValueCard from "../../../components/ValueCard.js";

// RecordList hands its items no other props.
const CardContext = createContext(null);

const RecordCard = memo(function RecordCard({ item: record }) {
  const { describeCard, Pills, onPress } = use(CardContext);
  const { title, value, subtitle } = describeCard(record);
  return (
    <ValueCard title={title} value={value} onPress={() => onPress(record)}>
      <AppText variant="secondary">{subtitle}</AppText>
      <Pills record={record} />
    </ValueCard>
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
