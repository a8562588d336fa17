import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";
import DownloadButton from "../../components/DownloadButton.js";
import ListRow from "../../components/ListRow.js";
import StackScreen from "../../components/screen/StackScreen.js";
import ConnectionNotice from "./ConnectionNotice.js";
import { TRANSFER_KINDS } from "./transferKinds.js";

const isFeatured = ({ kind }) => kind === "orders";

function ExportCard({ items }) {
  return (
    <Card>
      <DividedList>
        {items.map(({ kind, title, icon, exportHint }) => (
          <ListRow
            key={kind}
            icon={icon}
            title={title}
            subtitle={exportHint}
            accessory={
              <DownloadButton
                label={`Export ${title.toLowerCase()}`}
                fetchFile={(api) => api.fetchExport(kind)}
              />
            }
          />
        ))}
      </DividedList>
    </Card>
  );
}

export default function ExportScreen() {
  return (
    <StackScreen title="Export">
      <ConnectionNotice activity="Exporting" />
      <AppText>
        Each CSV file holds every record, however old, and opens in any
        spreadsheet.
      </AppText>
      <ExportCard items={TRANSFER_KINDS.filter(isFeatured)} />
      <ExportCard items={TRANSFER_KINDS.filter((item) => !isFeatured(item))} />
    </StackScreen>
  );
}
