import { useState } from "react";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import DividedList from "../../components/DividedList.js";

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 50;

/** A Card that reveals long `items` a page at a time, and is absent without any. */
export default function RowsCard({
  items,
  renderRow,
  hint,
  children,
  ...cardProps
}) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (items.length === 0) return null;
  return (
    <Card {...cardProps}>
      {Boolean(hint) && (
        <AppText variant="secondary" selectable>
          {hint}
        </AppText>
      )}
      <DividedList>{items.slice(0, rowCount).map(renderRow)}</DividedList>
      {items.length > rowCount && (
        <Button
          label={`Show ${Math.min(items.length - rowCount, PAGE_SIZE)} more`}
          variant="text"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {children}
    </Card>
  );
}
