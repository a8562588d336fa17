import { useMemo } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Card from "../../components/Card.js";
import FigureStrip from "../../components/FigureStrip.js";
import RecordList from "../../components/RecordList.js";
import Row from "../../components/Row.js";
import { useFormat } from "../../hooks/useFormat.js";
import { presets, spacing } from "../../theme/index.js";

function GroupHeading({ item: { title, totalKg } }) {
  const { formatWeight } = useFormat();
  return (
    <Row style={styles.heading}>
      <AppText variant="overline" role="heading" style={presets.fill}>
        {title}
      </AppText>
      <AppText variant="label">{formatWeight(totalKg)}</AppText>
    </Row>
  );
}

function ListEntry({ item: { Component, value } }) {
  return <Component item={value} />;
}

/** `groups` are `{key, title, totalKg, records}`, flattened so each row is virtualized. */
export default function GroupedList({ groups, figures, ItemComponent, empty }) {
  const entries = useMemo(
    () =>
      groups.flatMap((group) => [
        { id: group.key, Component: GroupHeading, value: group },
        ...group.records.map((value) => ({
          id: value.id,
          Component: ItemComponent,
          value,
        })),
      ]),
    [groups, ItemComponent],
  );
  const header = (
    <Card>
      <FigureStrip figures={figures} />
    </Card>
  );
  return (
    <RecordList
      items={entries}
      ItemComponent={ListEntry}
      header={entries.length > 0 ? header : null}
      empty={empty}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.small, paddingHorizontal: spacing.card },
});
