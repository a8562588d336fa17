import { compareInteractions } from "@drumside/domain/customers/interactionTime.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import { useRecordsWhere } from "../../../hooks/useRecords.js";
import TimelineEntry from "./TimelineEntry.js";

// Short at first, so the order history below stays within reach.
const INITIAL_COUNT = 4;
const PAGE_SIZE = 20;

export default function InteractionTimeline({ customerId }) {
  const interactions = useRecordsWhere(
    "interactions",
    "customerId",
    customerId,
  );
  const [visibleCount, setVisibleCount] = useState(INITIAL_COUNT);
  if (interactions.length === 0) {
    return (
      <Card title="Interactions">
        <AppText variant="secondary">
          No interactions yet. Log a call or a visit, and the whole team sees
          it.
        </AppText>
      </Card>
    );
  }

  const entries = [...interactions]
    .sort(compareInteractions)
    .slice(0, visibleCount);
  return (
    <Card
      title="Interactions"
      accessory={
        <AppText variant="secondary">
          {formatCount(interactions.length, "entry", "entries")}
        </AppText>
      }
    >
      <View role="list" aria-label="Interactions">
        {entries.map((interaction) => (
          <TimelineEntry
            key={interaction.id}
            interaction={interaction}
            isLast={interaction === entries.at(-1)}
          />
        ))}
      </View>
      {interactions.length > visibleCount && (
        <Button
          label="Show earlier"
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
