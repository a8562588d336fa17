import { useState } from "react";
import Button from "./Button.js";
import DividedList from "./DividedList.js";

const PAGE_SIZE = 50;

/** A DividedList that reveals `items` a page at a time. `footer` follows the last page. */
export default function PagedList({
  items,
  renderRow,
  initialRowCount = 6,
  footer,
}) {
  const [rowCount, setRowCount] = useState(initialRowCount);
  const hiddenRowCount = items.length - rowCount;
  return (
    <>
      <DividedList>{items.slice(0, rowCount).map(renderRow)}</DividedList>
      {hiddenRowCount > 0 ? (
        <Button
          label={`Show ${Math.min(hiddenRowCount, PAGE_SIZE)} more`}
          variant="text"
          isCompact
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      ) : (
        footer
      )}
    </>
  );
}
