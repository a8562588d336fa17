import { createSearch } from "@drumside/domain/values/search.js";
import AppText from "../../../components/AppText.js";
import Card from "../../../components/Card.js";
import ListRow from "../../../components/ListRow.js";
import PagedList from "../../../components/PagedList.js";
import PickerSheet from "../../../components/sheet/PickerSheet.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { colors } from "../../../theme/index.js";

const NO_FIELD = { field: null, label: "Leave out" };

const INITIAL_COLUMN_COUNT = 12;

const searchFields = createSearch(({ label }) => [label]);

// A shop's export has dozens of columns that are empty or not needed.
const getRank = ({ field, samples }) =>
  Number(!field) + 2 * Number(samples.length === 0);

export default function ColumnsCard({ report: { columns, fields }, onMap }) {
  const openSheet = useSheet();
  const items = columns.map((column, index) => ({ ...column, index }));
  if (items.length > INITIAL_COLUMN_COUNT) {
    items.sort((left, right) => getRank(left) - getRank(right));
  }

  async function pickField(header) {
    const picked = await openSheet(PickerSheet, {
      title: `Read “${header}” as`,
      noun: "fields",
      placeholder: "Field",
      items: [NO_FIELD, ...fields],
      searchItems: searchFields,
      describeItem: ({ label }) => ({ title: label }),
    });
    if (picked) onMap(header, picked.field);
  }

  function renderRow({ index, header, samples, field }) {
    const label = fields.find((item) => item.field === field)?.label;
    return (
      <ListRow key={index} title={header} onPress={() => pickField(header)}>
        <AppText variant="secondary" numberOfLines={1}>
          {samples.join(" · ") || "Empty"}
        </AppText>
        <AppText color={label ? colors.primaryPressed : colors.textSecondary}>
          {label ? `Read as ${label}` : "Left out"}
        </AppText>
      </ListRow>
    );
  }

  return (
    <Card title="Columns">
      <PagedList
        items={items}
        renderRow={renderRow}
        initialRowCount={INITIAL_COLUMN_COUNT}
      />
    </Card>
  );
}
