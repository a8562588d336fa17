import { compareStrings } from "@drumside/domain/values/collections.js";
import { END_OF_TIME } from "@drumside/domain/values/dates.js";
import { useRecordsWhere } from "../../hooks/useRecords.js";

const getDate = ({ expectedDate }) => expectedDate ?? END_OF_TIME;

/** The expected deliveries of `contracts`, or of all, the earliest first. */
export function useExpectedCallOffs(contracts) {
  return useRecordsWhere("callOffs", "state", "expected")
    .filter(
      ({ contractId }) =>
        !contracts || contracts.some(({ id }) => id === contractId),
    )
    .sort((left, right) => compareStrings(getDate(left), getDate(right)));
}
