import { listBatchChoices } from "@drumside/domain/packing/draws.js";
import { getBatchTitle } from "@drumside/domain/shelf/batch.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Column from "../../../components/Column.js";
import Notice from "../../../components/Notice.js";
import Row from "../../../components/Row.js";
import PickerSheet from "../../../components/sheet/PickerSheet.js";
import { useFormat } from "../../../hooks/useFormat.js";
import { useRecordSet } from "../../../hooks/useRecords.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { presets, spacing } from "../../../theme/index.js";
import BatchPills from "../../roasting/BatchPills.js";
import DrawRow from "../../roasting/DrawRow.js";
import ScanBatchSheet from "./ScanBatchSheet.js";

const BUTTON_PROPS = {
  variant: "secondary",
  isCompact: true,
  style: presets.grow,
};

const searchBatches = (batches, query) =>
  batches.filter((batch) =>
    getBatchTitle(batch).toUpperCase().includes(query.trim().toUpperCase()),
  );

function StaleQuestion({ batch, onChoose }) {
  const title = getBatchTitle(batch);
  return (
    <>
      <Notice
        tone="amber"
        message={`The books have too little fresh stock. Did you pack from ${title}?`}
      />
      <Button
        {...BUTTON_PROPS}
        label={`Yes, from ${title}`}
        onPress={() => onChoose(batch)}
      />
    </>
  );
}

/** One coffee of an order: the stated batches in `children`, and the rest as assumed. */
export default function CoffeeBatches({ row, excessKg, onChoose, children }) {
  const { product, kg, assumedDraws, shortKg } = row;
  const { formatCalendarDate, formatWeight } = useFormat();
  const openSheet = useSheet();
  const records = useRecordSet();
  const staleDraw = assumedDraws.find(({ isStale }) => isStale);

  function chooseInSheet(Sheet, props) {
    openSheet(Sheet, props).then((batch) => batch && onChoose(batch));
  }

  const pickBatch = () =>
    chooseInSheet(PickerSheet, {
      title: "Choose a batch",
      noun: "batches",
      placeholder: "Batch number",
      emptyMessage:
        "Record the roast under Roast day, before or after packing.",
      items: listBatchChoices(records, product.id),
      searchItems: searchBatches,
      describeItem: (batch) => ({
        title: getBatchTitle(batch),
        subtitle: `Roasted ${formatCalendarDate(batch.roastDate)}`,
        value: formatWeight(batch.onHandKg),
        children: <BatchPills batch={batch} />,
      }),
    });

  return (
    <Column role="group" aria-label={product.name} gap={spacing.small}>
      <Row>
        <AppText variant="cardTitle" role="heading" style={presets.fill}>
          {product.name}
        </AppText>
        <AppText variant="strong">{formatWeight(kg)}</AppText>
      </Row>
      {children}
      {isPositive(excessKg) && (
        <Notice
          tone="amber"
          message={`That is ${formatWeight(excessKg)} more than the order takes, so the last batch gives less.`}
        />
      )}
      {assumedDraws.map((draw) => (
        <DrawRow key={draw.batch.id} {...draw} detail="Assumed" />
      ))}
      {staleDraw && (
        <StaleQuestion batch={staleDraw.batch} onChoose={onChoose} />
      )}
      {isPositive(shortKg) && (
        <Notice
          tone="amber"
          message={`The shelf is ${formatWeight(shortKg)} short. Say which batch it came from, or it stays untraced.`}
        />
      )}
      <Row isWrapping>
        <Button {...BUTTON_PROPS} label="Choose a batch" onPress={pickBatch} />
        <Button
          {...BUTTON_PROPS}
          label="Scan"
          aria-label="Scan a batch"
          icon="scan-outline"
          onPress={() =>
            chooseInSheet(ScanBatchSheet, { productId: product.id })
          }
        />
      </Row>
    </Column>
  );
}
