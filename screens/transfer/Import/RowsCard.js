import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import { tones } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";

const PAGE_SIZE = 30;

/** `rows` may be fewer than `totalCount`, because the server caps each list. */
export default function RowsCard({ rows, totalCount, isRefused }) {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const hasNextPage = shownCount < rows.length;
  return (
    <Card>
      <DividedList>
        {rows.slice(0, shownCount).map(({ rowNumber, title, detail }) => (
          <ListRow
            key={rowNumber}
            title={joinDetails(`Row ${rowNumber}`, title)}
          >
            {Boolean(detail) && (
              <AppText variant="secondary" color={isRefused && tones.red.text}>
                {detail}
              </AppText>
            )}
          </ListRow>
        ))}
      </DividedList>
      {hasNextPage && (
        <Button
          label="Show more"
          variant="text"
          isCompact
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {!hasNextPage && totalCount > rows.length && (
        <AppText variant="secondary" align="center">
          And {formatCount(totalCount - rows.length, "more row")}
        </AppText>
      )}
    </Card>
  );
}
