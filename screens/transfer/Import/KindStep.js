import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import StackScreen from "../../../components/screen/StackScreen.js";
import ConnectionNotice from "../ConnectionNotice.js";

export default function KindStep({ items, onChoose }) {
  return (
    <StackScreen title="Import">
      <ConnectionNotice activity="Importing" />
      <Card title="What is in your spreadsheet?">
        <DividedList>
          {items.map(({ kind, title, icon, prerequisite }) => (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              subtitle={prerequisite}
              onPress={() => onChoose(kind)}
            />
          ))}
        </DividedList>
      </Card>
    </StackScreen>
  );
}
