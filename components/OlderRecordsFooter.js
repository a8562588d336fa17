import { ActivityIndicator } from "react-native";
import { colors } from "../theme/index.js";
import Button from "./Button.js";
import PartialListNotice from "./PartialListNotice.js";

/** The end of a list. `history` comes from useOlderRecords; `noun` is plural. */
export default function OlderRecordsFooter({ history, noun }) {
  const { records, hasOlder, isLoading, isPartial } = history;
  return (
    <>
      {isLoading && records.length === 0 && (
        <ActivityIndicator color={colors.primary} aria-label="Loading" />
      )}
      {hasOlder && (
        <Button
          label="Show older"
          variant="text"
          isCompact
          isBusy={isLoading}
          onPress={history.showOlder}
        />
      )}
      {isPartial && (
        <PartialListNotice noun={noun} onRetry={history.retryFetch} />
      )}
    </>
  );
}
