import assert from "node:assert/strict";
import { test } from "node:test";
import { createFormat } from "@drumside/domain/values/createFormat.js";

const TODAY = "2026-03-04";
const ROASTERY = { currency: "USD", timeZone: "UTC", pastTimeZones: [] };

for (const [reader, time, expected] of [
  [{ languageTag: "en-US" }, "13:05", "1:05\u00a0PM"],
  [{ languageTag: "en-US" }, "00:30", "12:30\u00a0AM"],
  [{ languageTag: "en-US", uses24HourClock: true }, "13:05", "13:05"],
  [{ languageTag: "de-DE" }, "13:05", "13:05"],
]) {
  test(`${time} is ${expected} for ${JSON.stringify(reader)}`, () => {
    const format = createFormat({
      ...reader,
      roastery: ROASTERY,
      today: TODAY,
    });
    assert.equal(format.formatTimestamp(`${TODAY}T${time}:00.000Z`), expected);
  });
}
