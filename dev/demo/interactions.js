import { logInteraction } from "@drumside/domain/customers/logInteraction.js";

/** `[daysAgo, type, note]` by customer code. */
const INTERACTIONS = {
  HARBOUR: [
    [1, "call", "Espresso runs out by Friday. Wants a second weekly drop."],
    [9, "visit", "Dialled in the new grinder: 18 g in, 38 g out, 28 s."],
    [23, "email", "Sent the new price list. No objections."],
    [41, "note", "Deliver to the back door, before 8:00."],
    [55, "call", "Asked for a decaf to serve in the evenings."],
  ],
  OLMUHLE: [
    [3, "visit", "Cupped three filter roasts. The Guji won by a mile."],
    [30, "email", "Asked for 250 g bags for their retail shelf."],
  ],
  THIRDRAIL: [
    [2, "call", "Two bags arrived split. Replace them with the next order."],
    [17, "note", "Closed on Mondays."],
  ],
  MERIDIAN: [
    [5, "email", "Purchasing needs their order number on every invoice."],
    [34, "visit", "Trained six breakfast staff on the batch brewer."],
  ],
  SOREN: [[12, "email", "Wants a sample of the next Kenyan lot."]],
  LODZ: [[20, "email", "Opening a second shop. Expects twice the volume."]],
  PAPER: [[7, "call", "Happy with the darker roast. Keep it as it is."]],
};

export function addInteractions(script, { customers }) {
  for (const { id: customerId, code } of customers) {
    for (const [daysAgo, type, note] of INTERACTIONS[code] ?? []) {
      const role = type === "visit" ? "admin" : "sales";
      script.addStep({ role, daysAgo }, logInteraction, {
        customerId,
        type,
        note,
        occurredAt: script.getTimestamp(daysAgo),
      });
    }
  }
}
