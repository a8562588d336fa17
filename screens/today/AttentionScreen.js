import { useMemo } from "react";
import EmptyState from "../../components/EmptyState.js";
import MenuRow from "../../components/MenuRow.js";
import Pill from "../../components/Pill.js";
import RowsCard from "../../components/RowsCard.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { listAttentionSections } from "./listAttentionSections.js";

export default function AttentionScreen() {
  const records = useRecordSet();
  const roastery = useRoastery();
  const format = useFormat();
  const { today } = format;
  const sections = useMemo(
    () => listAttentionSections(records, { today, roastery }),
    [records, today, roastery],
  );
  return (
    <StackScreen title="Needs a look">
      {sections.map(({ title, icon, tone, items, describeItem }) => (
        <RowsCard
          key={title}
          title={title}
          accessory={
            <Pill
              label={items.length.toLocaleString()}
              icon={icon}
              tone={tone}
            />
          }
          items={items}
          renderRow={(item, index) => (
            <MenuRow key={index} {...describeItem(item, { records, format })} />
          )}
        />
      ))}
      {sections.length === 0 && (
        <EmptyState
          icon="checkmark-done-outline"
          tone="green"
          title="Nothing needs a look"
          message="Late orders, untraced coffee, low green stock and customers who are late to order appear here."
        />
      )}
    </StackScreen>
  );
}
