import { listRunOutForecasts } from "@drumside/domain/buying/forecast.js";
import Column from "../../../components/Column.js";
import MenuRow from "../../../components/MenuRow.js";
import RowsCard from "../../../components/RowsCard.js";
import { useCalendar } from "../../../hooks/useCalendar.js";
import { useDerivedValue } from "../../../hooks/useDerivedValue.js";
import { spacing } from "../../../theme/index.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import ForecastText from "../ForecastText.js";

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
  const forecasts = useDerivedValue(listRunOutForecasts, useCalendar());
  return (
    <RowsCard
      title="When it runs out"
      items={forecasts}
      renderRow={renderForecast}
    />
  );
}
