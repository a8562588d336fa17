import AppText from "./AppText.js";
import Card from "./Card.js";
import PagedList from "./PagedList.js";

/** A Card around a PagedList, which is absent without `items`. */
export default function RowsCard({
  items,
  renderRow,
  hint,
  children,
  ...cardProps
}) {
  if (items.length === 0) return null;
  return (
    <Card {...cardProps}>
      {Boolean(hint) && <AppText variant="secondary">{hint}</AppText>}
      <PagedList items={items} renderRow={renderRow} />
      {children}
    </Card>
  );
}
