import { sumBags } from "@drumside/domain/bagging/bagDemand.js";
import {
  getShelfLifeDays,
  hasMinimum,
  isSoldInBags,
} from "@drumside/domain/bagging/productFields.js";
import { listCoffeeBatches } from "@drumside/domain/packing/draws.js";
import {
  formatProductPrice,
  getProductLabel,
} from "@drumside/domain/products/product.js";
import { getLooseKg } from "@drumside/domain/shelf/bags.js";
import { compareBatches } from "@drumside/domain/shelf/shelves.js";
import { sumNumbers } from "@drumside/domain/values/collections.js";
import { isPositive } from "@drumside/domain/values/decimal.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { sumKg } from "@drumside/domain/values/kg.js";
import Card from "../../components/Card.js";
import DetailList from "../../components/DetailList.js";
import FigureStrip from "../../components/FigureStrip.js";
import MenuCard from "../../components/MenuCard.js";
import Notice from "../../components/Notice.js";
import MissingRecordScreen from "../../components/screen/MissingRecordScreen.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useRecord, useRecordSet } from "../../hooks/useRecords.js";
import BatchCard from "../roasting/RoastDay/BatchCard.js";
import BaggingListCard, { useBaggingList } from "./BaggingListCard.js";

function StockFigures({ product, batches }) {
  const { formatWeight } = useFormat();
  const available = batches.filter(({ isHeld }) => !isHeld);
  const heldKg = sumKg(
    batches.filter(({ isHeld }) => isHeld),
    "onHandKg",
  );
  const looseKg = sumKg(available.map((batch) => ({ kg: getLooseKg(batch) })));
  const bags = sumBags(available).filter(
    ({ productId }) => productId === product.id,
  );
  const bagCount = sumNumbers(bags, "qty");
  return (
    <FigureStrip
      figures={{
        Bagged: isSoldInBags(product) && formatCount(bagCount, "bag"),
        Loose: formatWeight(looseKg),
        "On hold": isPositive(heldKg) && formatWeight(heldKg),
      }}
    />
  );
}

/** A product with the roasted stock that can fill it. */
export default function ProductStockScreen({ route }) {
  const { productId } = route.params;
  const format = useFormat();
  const records = useRecordSet();
  const product = useRecord("products", productId);
  const baggingRows = useBaggingList();
  if (!product) return <MissingRecordScreen noun="product" />;
  const batches = listCoffeeBatches(records, productId)
    .filter(({ onHandKg }) => isPositive(onHandKg))
    .sort(compareBatches);
  const shelfLifeDays = getShelfLifeDays(records, product);
  const editorLink = {
    icon: "create-outline",
    title: "Edit the product",
    routeName: "ProductEditor",
    params: { productId },
  };
  return (
    <StackScreen title={getProductLabel(product)}>
      <Card role="group" aria-label="Stock">
        {product.isCoffee ? (
          <StockFigures product={product} batches={batches} />
        ) : (
          <Notice message="Drumside keeps stock only of coffee." />
        )}
        {product.isArchived && (
          <Notice tone="amber" message="This product is archived." />
        )}
        <DetailList
          details={{
            SKU: product.sku,
            Barcode: product.ean,
            Price: formatProductPrice(product, format),
            "Bags to keep":
              hasMinimum(product) && formatCount(product.minBagCount, "bag"),
            "Shelf life": shelfLifeDays && formatCount(shelfLifeDays, "day"),
          }}
        />
      </Card>
      <BaggingListCard
        rows={baggingRows.filter((row) => row.product.id === productId)}
      />
      {batches.map((batch) => (
        <BatchCard key={batch.id} batch={batch} kg={batch.onHandKg} showsBags />
      ))}
      <MenuCard links={[editorLink]} />
    </StackScreen>
  );
}
