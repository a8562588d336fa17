import { listRounds } from "@drumside/domain/delivery/rounds.js";
import { listStops } from "@drumside/domain/delivery/stops.js";
import { groupBy } from "@drumside/domain/values/collections.js";
import { createDateSchema } from "@drumside/domain/values/schemas.js";
import { useRoute } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecords, useRecordSet } from "../../hooks/useRecords.js";
import { useRoastery } from "../../hooks/useWorkspace.js";

const dateSchema = createDateSchema("The day");

const EMPTY_ROUND = { customers: [], stops: [] };

const isFinished = ({ state }) => ["delivered", "failed"].includes(state);

/** The next stop leads, and each keeps its number. */
const arrangeStops = (stops = []) =>
  stops
    .map((stop, index) => ({ ...stop, position: index + 1 }))
    .sort((left, right) => isFinished(left) - isFinished(right));

function findBusiestRound(rounds) {
  const findRound = (expectedState) =>
    rounds.find(({ stops }) =>
      stops.some(({ state }) => state === expectedState),
    );
  return findRound("onVan") ?? findRound("packed") ?? rounds[0];
}

/** The route's `date`, its `rounds` with their `stops`, and the chosen `round`. */
export function useRoundDay() {
  const { params } = useRoute();
  const { today } = useFormat();
  const records = useRecordSet();
  const roastery = useRoastery();
  const customers = useRecords("customers");
  const { data: date = today } = dateSchema.safeParse(params?.date);

  const rounds = useMemo(() => {
    const stopsByRound = groupBy(
      listStops(records, { date, today, roastery }),
      ({ roundKey }) => roundKey,
    );
    return listRounds(customers).map((round) => ({
      ...round,
      stops: arrangeStops(stopsByRound.get(round.key)),
    }));
  }, [records, customers, date, today, roastery]);

  // Kept, so that the last stop does not switch to another driver's round.
  const [initialKey] = useState(() => findBusiestRound(rounds)?.key);
  const chosenKey = params?.round ?? initialKey;
  const round =
    rounds.find(({ key }) => key === chosenKey) ?? rounds[0] ?? EMPTY_ROUND;
  return {
    date,
    round,
    rounds,
    openStopCount: round.stops.filter((stop) => !isFinished(stop)).length,
  };
}
