import { getWorkHorizon } from "@drumside/domain/today/workload.js";
import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import AppText from "../../components/AppText.js";
import Row from "../../components/Row.js";
import Touchable from "../../components/Touchable.js";
import { useHasFeature } from "../../hooks/useFeatures.js";
import { useFormat } from "../../hooks/useFormat.js";
import { useIsWide } from "../../hooks/useIsWide.js";
import { colors, radii, spacing, tones } from "../../theme/index.js";
import { useTodayCounts } from "./useTodayCounts.js";

// Five fit a 320-point phone, each label on two lines. Larger text wraps the row.
const MIN_FIGURE_WIDTH = 54;

// It keeps the line's height until the count arrives.
const BLANK_COUNT = "\u00a0";

function Figure({ label, count, color = colors.primary, onPress }) {
  const isWide = useIsWide();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      onPress={onPress}
      style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
    >
      <AppText variant="title" color={count > 0 ? color : colors.textSecondary}>
        {count?.toLocaleString() ?? BLANK_COUNT}
      </AppText>
      <AppText variant="caption" align="center">
        {isWide ? label : label.replace(/ (?=\S+$)/, "\n")}
      </AppText>
    </Touchable>
  );
}

const Figures = memo(function Figures({ counts }) {
  const navigation = useNavigation();
  const { today } = useFormat();
  const hasRounds = useHasFeature("rounds");
  const { draftCount, deliveryCount } = counts;
  const filterList = (params) =>
    navigation.setParams({ status: undefined, only: undefined, ...params });

  return (
    <Row
      role="group"
      aria-label="Today"
      gap={0}
      align="stretch"
      isWrapping
      style={styles.strip}
    >
      <Figure
        label="To confirm"
        count={
          draftCount === undefined ? undefined : draftCount + deliveryCount
        }
        onPress={() =>
          draftCount === 0 && deliveryCount > 0
            ? navigation.navigate("ThisWeek")
            : filterList({ status: "draft" })
        }
      />
      <Figure
        label="To roast"
        count={counts.loadCount}
        onPress={() =>
          navigation.navigate("RoastDay", { dueBy: getWorkHorizon(today) })
        }
      />
      <Figure
        label="To pack"
        count={counts.unpackedCount}
        onPress={() => filterList({ only: "toPack" })}
      />
      <Figure
        label={hasRounds ? "On the van" : "Shipped"}
        count={hasRounds ? counts.onVanCount : counts.shippedCount}
        onPress={() =>
          hasRounds
            ? navigation.navigate("Round")
            : filterList({ only: "shipped" })
        }
      />
      <Figure
        label="Needs a look"
        count={counts.attentionCount}
        color={tones.amber.text}
        onPress={() => navigation.navigate("NeedsALook")}
      />
    </Row>
  );
});

/** The figures above the Orders list. They set its route params or open a screen. */
export default function TodayStrip() {
  return <Figures counts={useTodayCounts()} />;
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.tiny,
    borderWidth: 1,
    borderColor: colors.surfaceBorder,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  figure: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: spacing.small,
  },
});
