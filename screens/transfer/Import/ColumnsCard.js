import { createSearch } from "@drumside/domain/values/search.js";
import { useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import DividedList from "../../../components/DividedList.js";
import ListRow from "../../../components/ListRow.js";
import Notice from "../../../components/Notice.js";
import PickerSheet from "../../../components/sheet/PickerSheet.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { colors } from "../../../theme/index.js";

const NO_FIELD = { field: null, label: "Leave out" };

const searchFields = createSearch(({ label }) => [label]);

function summarizeColumns(columns) {
  const ignored = columns
    .filter(({ field }) => !field)
    .map(({ header }) => header);
  return ignored.length > 0
    ? `Left out: ${ignored.join(", ")}`
    : "Every column is matched.";
}

export default function ColumnsCard({ report, onMap }) {
  const { columns, fields, missingFields, status } = report;
  const openSheet = useSheet();
  const [isExpanded, setIsExpanded] = useState(false);
  const isIncomplete = missingFields.length > 0 && status === "incomplete";
  const getLabel = (name) => fields.find(({ field }) => field === name).label;

  async function pickField(header) {
    const picked = await openSheet(PickerSheet, {
      title: `Read “${header}” as`,
      noun: "fields",
      placeholder: "Field",
      items: [...fields, NO_FIELD],
      searchItems: searchFields,
      describeItem: ({ label, isRequired }) => ({
        title: label,
        subtitle: isRequired && "Required",
      }),
    });
    if (picked) onMap(header, picked.field);
  }

  return (
    <Card
      title="Columns"
      accessory={
        !isIncomplete && (
          <Button
            label={isExpanded ? "Hide" : "Match"}
            variant="text"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      {isIncomplete && (
        <Notice
          tone="amber"
          message={`Still needed: ${missingFields.map(getLabel).join(", ")}. Choose a column to say what it holds.`}
        />
      )}
      {isIncomplete || isExpanded ? (
        <DividedList>
          {columns.map(({ header, sample, field }, index) => (
            <ListRow
              key={index}
              title={header}
              subtitle={sample}
              accessory={
                <AppText
                  variant={field ? "label" : "secondary"}
                  color={field && colors.primaryPressed}
                >
                  {field ? getLabel(field) : "Left out"}
                </AppText>
              }
              onPress={() => pickField(header)}
            />
          ))}
        </DividedList>
      ) : (
        <AppText variant="secondary">{summarizeColumns(columns)}</AppText>
      )}
    </Card>
  );
}
