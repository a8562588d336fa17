import { getStockValue } from "@drumside/domain/costing/compareCosts.js";
import {
  getOpeningCost,
  listCostSteps,
} from "@drumside/domain/costing/lotCost.js";
import { getOnHandKg } from "@drumside/domain/inventory/lot.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import FigureStrip from "../../../components/FigureStrip.js";
import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import PagedList from "../../../components/PagedList.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useUserName } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { joinDetails } from "../../../utils/joinDetails.js";
import CorrectCostSheet from "./CorrectCostSheet.js";

const hasCosts = (lot) => lot.costPerKg !== null || lot.costEvents.length > 0;

function CorrectionText({ correction: { previousCostPerKg, userId, at } }) {
  const { formatPricePerWeight, formatTimestamp } = useFormat();
  const userName = useUserName(userId);
  return (
    <AppText variant="secondary">
      {previousCostPerKg
        ? `Was ${formatPricePerWeight(previousCostPerKg)}`
        : "Price added"}
      {` · ${userName}, ${formatTimestamp(at)}`}
    </AppText>
  );
}

function CostRow({ lot, eventId, costPerKg, ...rowProps }) {
  const openSheet = useSheet();
  const { formatPricePerWeight } = useFormat();
  const corrections = lot.costCorrections.filter(
    (correction) => correction.eventId === eventId,
  );
  return (
    <ListRow
      {...rowProps}
      value={costPerKg ? formatPricePerWeight(costPerKg) : "No price"}
      onPress={() => {
        openSheet(CorrectCostSheet, { lotId: lot.id, eventId });
      }}
    >
      {corrections.map((correction, index) => (
        <CorrectionText key={index} correction={correction} />
      ))}
    </ListRow>
  );
}

function describeStep({ event }, format) {
  const { id, type, at, kg, costPerKg, freight } = event;
  return {
    eventId: id,
    costPerKg,
    title:
      type === "receipt" ? `${format.formatWeight(kg)} received` : "New cost",
    subtitle: joinDetails(
      format.formatTimestampDate(at),
      freight && `${format.formatMoney(freight)} freight`,
    ),
  };
}

/** Newest first. The opening has a row if it has a cost, or if the average lacks one. */
function listRows(lot, format) {
  const rows = listCostSteps(lot)
    .filter(({ event }) => event.type !== "receipt" || isPositive(event.kg))
    .map((step) => describeStep(step, format))
    .reverse();
  const isOpeningMissing = !getOpeningCost(lot) && !lot.costPerKg;
  if (!lot.openingCostPerKg && !isOpeningMissing) return rows;
  const opening = { eventId: null, costPerKg: lot.openingCostPerKg };
  return [...rows, { ...opening, title: "Opening cost" }];
}

export default function CostCard({ lot }) {
  const format = useFormat();
  if (!hasCosts(lot)) return null;
  const onHandKg = getOnHandKg(lot, format.today);
  const value = getStockValue({ ...lot, onHandKg });
  return (
    <Card title="Cost">
      {lot.costPerKg ? (
        <FigureStrip
          figures={{
            Average: format.formatPricePerWeight(lot.costPerKg),
            "Stock value": format.formatMoney(value),
          }}
        />
      ) : (
        <Notice
          tone="amber"
          message="Some of this stock has no price, so the lot has no average cost. Tap its line to add one."
        />
      )}
      <PagedList
        items={listRows(lot, format)}
        renderRow={(row) => (
          <CostRow key={row.eventId ?? "opening"} lot={lot} {...row} />
        )}
      />
    </Card>
  );
}
