import { createFormat } from "@drumside/domain/values/createFormat.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { useLocales } from "expo-localization";
import { useEffect, useMemo, useState } from "react";
import { FormatContext } from "../hooks/useFormat.js";
import { useEngine, useRoastery } from "../hooks/useWorkspace.js";

const CLOCK_INTERVAL_MS = 10_000;

export default function FormatProvider({ children }) {
  const engine = useEngine();
  const roastery = useRoastery();
  const [{ languageTag }] = useLocales();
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
    () => createFormat({ roastery, languageTag, today }),
    [roastery, languageTag, today],
  );
  return <FormatContext value={format}>{children}</FormatContext>;
}
