import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import { useAvailableItems } from "../../../hooks/useFeatures.js";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import ConnectionNotice from "../ConnectionNotice.js";
import HistoryCard from "./HistoryCard.js";
import { HISTORY_QUERY_KEY } from "./useUndoImport.js";

export default function KindStep({ items, onChoose, onRepeat }) {
  const { data } = useServerQuery(HISTORY_QUERY_KEY, (api) =>
    api.fetchImports(),
  );
  const offeredItems = useAvailableItems(items);
  const imports = data?.imports ?? [];
  const latest = items.find(({ kind }) => kind === imports[0]?.kind);
  return (
    <StackScreen
      title="Import"
      footer={
        latest && (
          <Button
            label={`Import more ${latest.title.toLowerCase()}`}
            icon="document-outline"
            onPress={() => onRepeat(latest.kind)}
          />
        )
      }
    >
      <ConnectionNotice activity="Importing" />
      <Card title="What is in your file?">
        <DividedList>
          {offeredItems.map(({ kind, title, icon, subtitle }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              subtitle={subtitle}
              onPress={() => onChoose(kind)}
            />
          ))}
        </DividedList>
      </Card>
      <HistoryCard imports={imports} subjects={items} />
    </StackScreen>
  );
}
