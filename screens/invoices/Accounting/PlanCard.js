import {
  ACCOUNTING_FORMATS,
  createAccountingExport,
} from "@drumside/domain/invoicing/accountingExport.js";
import { formatCount } from "@drumside/domain/values/formatCount.js";
import { useState } from "react";
import AppText from "../../../components/AppText.js";
import Button from "../../../components/Button.js";
import Card from "../../../components/Card.js";
import FieldFrame from "../../../components/form/FieldFrame.js";
import Input from "../../../components/form/Input.js";
import Notice from "../../../components/Notice.js";
import { useDownload } from "../../../hooks/useDownload.js";
import { useServices } from "../../../hooks/useServices.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import ChoiceRow from "../../transfer/Import/ChoiceRow.js";
import {
  submitWhileConnected,
  WAITING_MESSAGE,
} from "../submitWhileConnected.js";
import { describeFiles } from "./ExportRow.js";

/** The names that the latest exports in `format` gave, by tax label. */
function getEarlierNames({ exports }, format) {
  const taxNames = exports
    .filter((item) => item.format === format)
    .reverse()
    .flatMap((item) => item.taxNames);
  return Object.fromEntries(taxNames.map(({ label, name }) => [label, name]));
}

/** What the period would export, and the button that does it. */
export default function PlanCard({
  plan,
  request,
  onIncludeExported,
  onExported,
}) {
  const engine = useEngine();
  const downloadFile = useDownload();
  const { createId } = useServices();
  const { accountCode } = useRoastery();
  const [typedNames, setTypedNames] = useState({});
  const { files, exportedCount, taxLabels } = plan;
  const packageName = ACCOUNTING_FORMATS[request.format].label;
  const names = { ...getEarlierNames(plan, request.format), ...typedNames };

  async function exportFiles() {
    const taxNames = taxLabels
      .filter((label) => names[label]?.trim())
      .map((label) => ({ label, name: names[label] }));
    const inputs = files.map((file) => ({
      id: createId(),
      ...request,
      ...file,
      taxNames,
    }));
    const isAnswered = await submitWhileConnected(engine, {
      command: createAccountingExport,
      inputs,
      activity: "Exporting",
    }).finally(onExported);
    if (!isAnswered) showToast(WAITING_MESSAGE);
    else if (inputs.length > 1) {
      showToast(`${inputs.length} files are ready under Files`);
    } else await downloadFile((api) => api.fetchAccountingFile(inputs[0].id));
  }

  return (
    <Card title={describeFiles(files) || "Nothing new to export"}>
      {exportedCount > 0 && (
        <ChoiceRow
          role="checkbox"
          label={`Include ${exportedCount} already exported`}
          isChecked={request.includesExported}
          onPress={() => onIncludeExported(!request.includesExported)}
        />
      )}
      {files.length === 0 ? (
        <AppText variant="secondary">
          Invoices and credit notes count on their own date. Try another period.
        </AppText>
      ) : (
        <>
          {taxLabels.map((label) => (
            <FieldFrame
              key={label}
              label={`${label}, as ${packageName} names it`}
            >
              <Input
                label={`${label}, as ${packageName} names it`}
                placeholder={label}
                value={names[label] ?? ""}
                onChangeText={(name) =>
                  setTypedNames({ ...typedNames, [label]: name })
                }
              />
            </FieldFrame>
          ))}
          {request.format === "xero" && !accountCode && (
            <Notice
              tone="amber"
              message="Xero asks for an account code on each line. An admin can set yours in Invoice settings."
            />
          )}
          <Button
            label={`Make ${formatCount(files.length, "file")}`}
            icon="download-outline"
            onPress={exportFiles}
          />
        </>
      )}
    </Card>
  );
}
