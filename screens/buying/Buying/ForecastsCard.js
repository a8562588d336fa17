import { compareStrings } from "@drumside/domain/values/collections.js";
import { END_OF_TIME } from "@drumside/domain/values/dates.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { useMemo } from "react";
import Column from "../../../components/Column.js";
import MenuRow from "../../../components/MenuRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ForecastText from "../ForecastText.js";
import { useForecaster } from "../useForecaster.js";

const getOutDate = ({ outDate }) => outDate ?? END_OF_TIME;

function renderForecast(forecast) {
  const { id: lotId, code, origin } = forecast.lot;
  return (
    <MenuRow
      key={lotId}
      title={joinDetails(code, origin)}
      routeName="LotDetail"
      params={{ lotId }}
    >
      <Column gap={spacing.tiny}>
        <ForecastText forecast={forecast} variant="secondary" />
      </Column>
    </MenuRow>
  );
}

/** Every lot that is in use, the one that runs out first on top. */
export default function ForecastsCard() {
  const lots = useRecordsWhere("lots", "isArchived", false);
  const forecastLot = useForecaster();
  const forecasts = useMemo(
    () =>
      lots
        .map(forecastLot)
        .filter(({ weeklyKg }) => isPositive(weeklyKg))
        .sort((left, right) =>
          compareStrings(getOutDate(left), getOutDate(right)),
        ),
    [lots, forecastLot],
  );
  return (
    <RowsCard
      title="When it runs out"
      items={forecasts}
      renderRow={renderForecast}
    />
  );
}
