import EmptyState from "../../components/EmptyState.js";
import MenuRow from "../../components/MenuRow.js";
import Pill from "../../components/Pill.js";
import RowsCard from "../../components/RowsCard.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecordState } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";
import { listAttentionSections } from "./listAttentionSections.js";

/** The route's `first` names the source that is listed at the top. */
export default function NeedsALookScreen({ route }) {
  const state = useRecordState();
  const { records } = state;
  const roastery = useRoastery();
  const format = useFormat();
  const { today } = format;
  const firstName = route.params?.first;
  const isFirst = ({ name }) => Boolean(name) && name === firstName;
  const sections = listAttentionSections(state, { today, roastery }).sort(
    (left, right) => isFirst(right) - isFirst(left),
  );
  return (
    <StackScreen title="Needs a look">
      {sections.map(({ title, icon, tone, items, describeItem, Action }) => (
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
        >
          {Action && <Action items={items} />}
        </RowsCard>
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
