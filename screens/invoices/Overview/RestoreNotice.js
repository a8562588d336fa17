import Button from "../../../components/Button.js";
import Notice from "../../../components/Notice.js";
import { useSheet } from "../../../hooks/useSheet.js";
import { useHasAdminAccess } from "../../backOffice/useHasAdminAccess.js";
import NumbersSheet from "../Settings/NumbersSheet.js";
import { useInvoiceNumbers } from "../useInvoiceQueries.js";

/** After a restore: that issuing waits for an admin, and which numbers are missing. */
export default function RestoreNotice() {
  const openSheet = useSheet();
  const hasAdminAccess = useHasAdminAccess();
  const { data: numbers, refetch } = useInvoiceNumbers();
  if (!numbers) return null;
  const { isLocked, missingNumbers } = numbers;

  async function confirmNumbers() {
    await openSheet(NumbersSheet, { numbers });
    refetch();
  }

  return (
    <>
      {isLocked && (
        <Notice
          tone="amber"
          message="The server was restored from a backup. Nothing can be issued until an admin confirms which numbers come next."
        />
      )}
      {isLocked && hasAdminAccess && (
        <Button
          label="Confirm the next numbers"
          variant="secondary"
          onPress={confirmNumbers}
        />
      )}
      {missingNumbers.length > 0 && (
        <Notice
          tone="slate"
          icon="help-circle-outline"
          message={`Missing since a restore: ${missingNumbers.join(", ")}. They return when the device that issued them syncs. Until then their orders look uninvoiced.`}
        />
      )}
    </>
  );
}
