import { isPositive } from "@drumside/domain/values/decimal.js";
import Notice from "../../components/Notice.js";
import PagedList from "../../components/PagedList.js";
import { useFormat } from "../../hooks/useFormat.js";
import DrawRow from "./DrawRow.js";

/** The rows of `previewDraws`: each batch to take from, then each shortage. */
export default function DrawList({ draws }) {
  const { formatWeight } = useFormat();
  const rows = draws.flatMap(({ product, assumedDraws }) =>
    assumedDraws.map((draw) => ({ ...draw, detail: product.name })),
  );
  return (
    <>
      {rows.length > 0 && (
        <PagedList
          items={rows}
          initialRowCount={12}
          renderRow={(row) => <DrawRow key={row.batch.id} {...row} />}
        />
      )}
      {draws
        .filter(({ shortKg }) => isPositive(shortKg))
        .map(({ product, shortKg }) => (
          <Notice
            key={product.id}
            tone="amber"
            message={`The shelf is ${formatWeight(shortKg)} short of ${product.name}.`}
          />
        ))}
    </>
  );
}
