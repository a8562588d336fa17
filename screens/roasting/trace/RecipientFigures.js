import { CERTAINTIES } from "@drumside/domain/trace/recipients.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";

const LABELS = {
  stated: "Received",
  assumed: "Probably",
  possible: "May have",
};

/** Counts the `customers` of a trace by certainty. */
export default function RecipientFigures({ customers }) {
  const figures = CERTAINTIES.map((certainty) => [
    LABELS[certainty],
    customers
      .filter((item) => item.certainty === certainty)
      .length.toLocaleString(),
  ]);
  return (
    <Card role="group" aria-label="Customers" title="Customers">
      <FigureStrip figures={Object.fromEntries(figures)} />
      {customers.some(({ certainty }) => certainty !== "stated") && (
        <AppText variant="secondary">
          Where no batch was chosen at packing, the oldest is assumed, and any
          other on the shelf may have gone in. In a recall, call them all.
        </AppText>
      )}
    </Card>
  );
}
