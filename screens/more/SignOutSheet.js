import { formatCount } from "@drumside/domain/values/formatCount.js";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import Sheet from "../../components/sheet/Sheet.js";
import { useConfirm } from "../../hooks/useConfirm.js";
import { useIsOffline, useWorkspace } from "../../hooks/useWorkspace.js";
import { colors } from "../../theme/index.js";

const ERASE_PROMPT = {
  icon: "trash-outline",
  title: "Discard everyone's work?",
  message:
    "What you and earlier users of this device have not synced will be lost for good.",
  confirmLabel: "Discard all and sign out",
};

function buildPrompt({ changeCount, draftNouns, hasEarlierWork }) {
  if (changeCount + draftNouns.length === 0) {
    const synced = hasEarlierWork ? "Your own work" : "Everything";
    return {
      title: "Sign out?",
      message: `${synced} is synced. Your roastery's records will be removed from this device.`,
      confirmLabel: "Sign out",
    };
  }
  return {
    title:
      changeCount > 0
        ? `${formatCount(changeCount, "change")} not synced`
        : "You have unsaved work",
    message: [
      ...draftNouns.map((noun) => `Your ${noun} is not saved.`),
      "Signing out removes your roastery's records from this device. What you have not synced will be lost for good.",
    ].join(" "),
    confirmLabel: "Discard and sign out",
  };
}

function EarlierWorkNotice({ userId, changeCount, draftNouns }) {
  const name = useWorkspace(
    ({ tables }) => tables.users.byId.get(userId)?.name ?? "An earlier user",
  );
  const work = [
    changeCount > 0 && formatCount(changeCount, "unsent change"),
    ...draftNouns.map((noun) => `an unsaved ${noun}`),
  ].filter(Boolean);
  return (
    <Notice
      tone="amber"
      message={`${name} left ${work.join(" and ")} here. That stays on this device until they sign in again.`}
    />
  );
}

/** Closes with the options of `signOut`, or with nothing to stay signed in. */
export default function SignOutSheet({ draftNouns, earlierUsers, onClose }) {
  const askConfirmation = useConfirm();
  const isOffline = useIsOffline();
  const changeCount = useWorkspace(
    ({ openChanges, status }) =>
      openChanges.length + status.unreadableChangeCount,
  );
  const hasEarlierWork = earlierUsers.length > 0;
  const { title, message, confirmLabel } = buildPrompt({
    changeCount,
    draftNouns,
    hasEarlierWork,
  });

  async function eraseEarlierWork() {
    if (await askConfirmation(ERASE_PROMPT)) {
      onClose({ erasesEarlierWork: true });
    }
  }

  return (
    <Sheet
      title={title}
      icon="log-out-outline"
      tone="red"
      onDismiss={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            onPress={() => onClose({ erasesEarlierWork: false })}
          />
          <Button
            label="Stay signed in"
            variant="secondary"
            onPress={() => onClose()}
          />
        </>
      }
    >
      <AppText color={colors.textSecondary}>
        {message}
        {isOffline && " The server is told once this device is online."}
      </AppText>
      {earlierUsers.map((work) => (
        <EarlierWorkNotice key={work.userId} {...work} />
      ))}
      {hasEarlierWork && (
        <Button
          label="Discard their work too"
          variant="text"
          isCompact
          onPress={eraseEarlierWork}
        />
      )}
    </Sheet>
  );
}
