import { formatCount } from "@drumside/domain/values/formatCount.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import PagedList from "../../../components/PagedList.js";
import { tones } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";

/** `rows` may be fewer than `totalCount`, because the server caps each list. */
export default function OutcomeCard({ rows, totalCount, total, isRefused }) {
  const renderRow = ({ rowNumber, title, detail }) => (
    <ListRow
      key={rowNumber}
      title={
        isRefused || !title ? joinDetails(`Row ${rowNumber}`, title) : title
      }
    >
      {Boolean(detail) && (
        <AppText color={isRefused ? tones.red.text : undefined}>
          {detail}
        </AppText>
      )}
    </ListRow>
  );
  const footer = totalCount > rows.length && (
    <AppText variant="secondary" align="center">
      And {formatCount(totalCount - rows.length, "more row")}
    </AppText>
  );
  return (
    <Card>
      <PagedList
        items={rows}
        renderRow={renderRow}
        initialRowCount={isRefused ? 10 : 3}
        footer={footer}
      />
      {Boolean(total) && <AppText variant="strong">Together: {total}</AppText>}
    </Card>
  );
}
