import { compareInteractions } from "@drumside/domain/customers/interactionTime.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import { View } from "react-native";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import OlderRecordsFooter from "../../../components/OlderRecordsFooter.js";
import { useOlderRecords } from "../../../hooks/useOlderRecords.js";
import TimelineEntry from "./TimelineEntry.js";

// Short at first, so the order history below stays within reach.
const INITIAL_COUNT = 4;

export default function InteractionTimeline({ customerId }) {
  const history = useOlderRecords("interactions", customerId);
  const [isExpanded, setIsExpanded] = useState(false);
  if (history.isEmpty) {
    return (
      <Card title="Interactions">
        <AppText variant="secondary">
          No interactions yet. Log a call or a visit, and the whole team sees
          it.
        </AppText>
      </Card>
    );
  }

  const interactions = [...history.records].sort(compareInteractions);
  const entries = isExpanded
    ? interactions
    : interactions.slice(0, INITIAL_COUNT);
  return (
    <Card
      title="Interactions"
      accessory={
        interactions.length > 0 &&
        !history.hasOlder && (
          <AppText variant="secondary">
            {formatCount(interactions.length, "entry", "entries")}
          </AppText>
        )
      }
    >
      {entries.length === 0 && history.isPartial && (
        <AppText variant="secondary">No recent interactions.</AppText>
      )}
      {entries.length > 0 && (
        <View role="list" aria-label="Interactions">
          {entries.map((interaction) => (
            <TimelineEntry
              key={interaction.id}
              interaction={interaction}
              isLast={interaction === entries.at(-1)}
            />
          ))}
        </View>
      )}
      {interactions.length > entries.length ? (
        <Button
          label="Show older"
          variant="text"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      ) : (
        <OlderRecordsFooter history={history} noun="interactions" />
      )}
    </Card>
  );
}
