import {
  describeCallOffDate,
  describeForecast,
} from "@drumside/domain/buying/describeForecast.js";
import AppText from "../../components/AppText.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

export default function ForecastText({ forecast, variant }) {
  const format = useFormat();
  const roastery = useRoastery();
  const { callOff } = forecast;
  return (
    <>
      <AppText variant={variant}>
        {describeForecast(forecast, format, roastery)}
      </AppText>
      {callOff && (
        <Row>
          <Pill
            label={describeCallOffDate(callOff, format)}
            tone={callOff.date <= format.today ? "amber" : "slate"}
            icon="call-outline"
          />
        </Row>
      )}
    </>
  );
}
