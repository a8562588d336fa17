import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import EmptyState from "../../components/EmptyState.js";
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

/**
 * `groups` are `{key, title, totalKg, records}`, flattened so each row is
 * virtualized. The list is read only, and links to `section` of Roast day.
 */
export default function GroupedList({
  groups,
  figures,
  note,
  ItemComponent,
  section,
  emptyStateProps,
}) {
  const navigation = useNavigation();
  const roastDayAction = {
    label: "Open Roast day",
    variant: "secondary",
    onPress: () => navigation.navigate("RoastDay", { section }),
  };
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
      {note && <AppText variant="secondary">{note}</AppText>}
      <Button {...roastDayAction} isCompact />
    </Card>
  );
  return (
    <RecordList
      items={entries}
      ItemComponent={ListEntry}
      header={entries.length > 0 ? header : null}
      empty={<EmptyState {...emptyStateProps} action={roastDayAction} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.small, paddingHorizontal: spacing.card },
});
