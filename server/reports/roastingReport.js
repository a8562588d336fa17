import { calculateLossPct } from "@drumside/domain/shelf/batch.js";
import { sumNumbers } from "@drumside/domain/values/collections.js";
import { toKg } from "@drumside/domain/values/decimal.js";
import { subtractKg, sumKg } from "@drumside/domain/values/kg.js";
import { sql } from "kysely";
import { fillBuckets } from "./createTimeline.js";

function addLoss(sums) {
  return {
    ...sums,
    greenKg: toKg(sums.greenKg),
    roastedKg: toKg(sums.roastedKg),
    lossKg: subtractKg(sums.greenKg, sums.roastedKg),
    lossPct: sums.batchCount > 0 ? calculateLossPct(sums) : null,
  };
}

export async function readRoasting({
  roasteryId,
  period,
  timeline,
  selectRows,
}) {
  // An opening batch has no green weight, and is not a roast.
  const batches = sql`
    select product_id, roast_date, green_kg, roasted_kg from roasted_stock
    where roastery_id = ${roasteryId} and green_kg is not null
      and roast_date between ${period.from} and ${period.to}`;

  // A pack may have had batches of its own before it was linked to a coffee.
  const rows = await selectRows(sql`
    select coffee.id as product_id, coffee.name as product_name, coffee.sku,
      count(*) as batch_count, sum(green_kg) as green_kg, sum(roasted_kg) as roasted_kg
    from (${batches}) batch
    join products product on product.roastery_id = ${roasteryId}
      and product.id = batch.product_id
    join products coffee on coffee.roastery_id = ${roasteryId}
      and coffee.id = coalesce(product.coffee_id, product.id)
    group by coffee.roastery_id, coffee.id
    order by sum(roasted_kg) desc, coffee.sku_key`);

  const sums = await selectRows(sql`
    select ${timeline.getDateIndex("roast_date")} as bucket_index,
      sum(roasted_kg) as roasted_kg
    from (${batches}) batch
    group by bucket_index`);

  return {
    totals: addLoss({
      batchCount: sumNumbers(rows, "batchCount"),
      greenKg: sumKg(rows, "greenKg"),
      roastedKg: sumKg(rows, "roastedKg"),
    }),
    series: fillBuckets(timeline, sums, { roastedKg: 0 }).map((bucket) => ({
      ...bucket,
      roastedKg: toKg(bucket.roastedKg),
    })),
    rows: rows.map(addLoss),
  };
}
