import { createFormat } from "@drumside/domain/values/createFormat.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { useCalendars, useLocales } from "expo-localization";
import { useEffect, useMemo, useState } from "react";
import { FormatContext } from "../hooks/useFormat.js";
import { useEngine, useRoastery } from "../hooks/useWorkspace.js";

const CLOCK_INTERVAL_MS = 10_000;

export default function FormatProvider({ children }) {
  const engine = useEngine();
  const roastery = useRoastery();
  const [{ languageTag }] = useLocales();
  // A browser does not know the setting, so its locale decides.
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? undefined;
  const [now, setNow] = useState(engine.getServerTime);

  useEffect(() => {
    const timer = setInterval(
      () => setNow(engine.getServerTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [engine]);

  const today = getZonedDate(now, roastery);
  const format = useMemo(
    () => createFormat({ roastery, languageTag, today, uses24HourClock }),
    [roastery, languageTag, today, uses24HourClock],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}
