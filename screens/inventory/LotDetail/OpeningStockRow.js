import AppText from "../../../components/AppText.js";
import ListRow from "../../../components/ListRow.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import OpeningStockSheet from "../OpeningStockSheet.js";

function CorrectionText({ correction: { previousKg, userId, at } }) {
  const { formatTimestamp, formatWeight } = useFormat();
  const userName = useUserName(userId);
  return (
    <AppText variant="secondary">
      Was {formatWeight(previousKg)} · {userName}, {formatTimestamp(at)}
    </AppText>
  );
}

export default function OpeningStockRow({ lot }) {
  const openSheet = useSheet();
  return (
    <ListRow
      icon="download-outline"
      title="Correct opening stock"
      onPress={() => {
        openSheet(OpeningStockSheet, { lotId: lot.id });
      }}
    >
      {lot.openingCorrections.map((correction, index) => (
        <CorrectionText key={index} correction={correction} />
      ))}
    </ListRow>
  );
}
