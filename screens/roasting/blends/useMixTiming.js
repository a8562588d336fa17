import {
  assertPartsRoasted,
  getMixTiming,
  toMixBounds,
} from "@drumside/domain/blending/mixTime.js";
import { createFieldRefusal } from "@drumside/domain/changes/createFieldRefusal.js";
import {
  getAnswerBounds,
  listDecisiveEvents,
} from "@drumside/domain/roasting/roastQuestion.js";
import { getZonedDate } from "@drumside/domain/values/dates.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";

/**
 * When a mix happened, from a form's values. `keptTime` is that of the blend or the
 * failed change which the form corrects. It stays while its date does.
 */
export function useMixTiming(keptTime) {
  const { today } = useFormat();
  const roastery = useRoastery();
  const records = useRecordSet();
  const engine = useEngine();
  const keptDate = keptTime && getZonedDate(keptTime, roastery);

  function describeMix({ productId, inputs: parts, mixDate }) {
    const context = { roastery, at: engine.getServerTime() };
    return {
      productId,
      parts,
      inputs: [],
      ...getMixTiming(records, parts, mixDate, context),
    };
  }

  /** The packings and weighings for which it matters whether the mix came first. */
  const listEvents = (values) =>
    values.mixDate === keptDate
      ? []
      : listDecisiveEvents(records, describeMix(values), roastery);

  /** The command's `{mixedAt, mixedAfter}`. Throws a Refusal until they are valid. */
  function getTimeFields(values) {
    if (values.mixDate === keptDate) return {};
    const mix = describeMix(values);
    assertPartsRoasted(records, values.inputs, values.mixDate);
    const events = listEvents(values);
    const bounds =
      events.length > 0 ? getAnswerBounds(mix, events, values.answer) : mix;
    if (!bounds) {
      throw createFieldRefusal("invalid_input", "answer", "Choose an answer");
    }
    const { mixedAfter, mixedAt } = toMixBounds(bounds);
    // A mix of this moment has the time of its change.
    const isNow = !keptTime && values.mixDate === today;
    return {
      mixedAfter,
      mixedAt: mixedAt ?? (isNow ? undefined : mix.stockedAt),
    };
  }

  return { keptDate, listEvents, getTimeFields };
}
