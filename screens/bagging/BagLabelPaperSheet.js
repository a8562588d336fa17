import { describeBags } from "@drumside/domain/bagging/packs.js";
import { getShelfLifeDays } from "@drumside/domain/bagging/productFields.js";
import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { bagLabelRequestSchema } from "@drumside/domain/labels/bagLabels.js";
import { BAG_LABEL_FORMATS } from "@drumside/domain/labels/labelFormats.js";
import { getLabelKey } from "@drumside/domain/packing/orderBags.js";
import { getStockProductId } from "@drumside/domain/products/coffee.js";
import { describeBatch, getBatchTitle } from "@drumside/domain/shelf/batch.js";
import Button from "../../components/Button.js";
import ListRow from "../../components/ListRow.js";
import Notice from "../../components/Notice.js";
import PagedList from "../../components/PagedList.js";
import LabelPaperSheet from "../../components/sheet/LabelPaperSheet.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../hooks/useRecords.js";
import { useSheet } from "../../hooks/useSheet.js";
import ShelfLifeSheet from "./ShelfLifeSheet.js";

function LabelRow({ bags }) {
  const records = useRecordSet();
  const { formatCalendarDate, formatWeight } = useFormat();
  const batch = records.get("roastedStock", bags.batchId);
  const topUps = (bags.topUps ?? []).map(
    ({ batchId, kg }) =>
      `, with ${formatWeight(kg)} of ${describeBatch(records, batchId)}`,
  );
  return (
    <ListRow
      title={records.get("products", bags.productId).name}
      subtitle={
        batch &&
        `${getBatchTitle(batch)}, roasted ${formatCalendarDate(batch.roastDate)}${topUps.join("")}`
      }
      value={describeBags(records, bags)}
    />
  );
}

function ShelfLifePrompt({ productId }) {
  const openSheet = useSheet();
  const { name } = useRecord("products", productId);
  return (
    <>
      <Notice
        tone="amber"
        message={`${name} has no shelf life, so its labels have no best before.`}
      />
      <Button
        label="Set its shelf life"
        aria-label={`Set its shelf life: ${name}`}
        variant="secondary"
        isCompact
        onPress={() => {
          openSheet(ShelfLifeSheet, { productId });
        }}
      />
    </>
  );
}

/** Prints the labels of `bags`. `toBags(values)` gives them if the form changes them. */
export default function BagLabelPaperSheet({
  bags,
  toBags = () => bags,
  children,
  ...sheetProps
}) {
  const records = useRecordSet();
  const undatedCoffeeIds = bags
    .map(({ productId }) => records.get("products", productId))
    .filter((product) => getShelfLifeDays(records, product) === null)
    .map(getStockProductId);

  function createFetch(values) {
    const fields = { ...values, bags: toBags(values) };
    const request = parseInput(bagLabelRequestSchema, fields);
    return (api) => api.fetchBagLabels(request);
  }

  return (
    <LabelPaperSheet
      {...sheetProps}
      title="Bag labels"
      storageKey="bagLabelFormat"
      formats={BAG_LABEL_FORMATS}
      createFetch={createFetch}
    >
      {children}
      <PagedList
        items={bags}
        renderRow={(item) => <LabelRow key={getLabelKey(item)} bags={item} />}
      />
      {[...new Set(undatedCoffeeIds)].map((id) => (
        <ShelfLifePrompt key={id} productId={id} />
      ))}
    </LabelPaperSheet>
  );
}
