import { parseInput } from "@drumside/domain/changes/parseInput.js";
import {
  countLabelsPerPage,
  LABEL_FORMATS,
} from "@drumside/domain/labels/labelFormats.js";
import {
  LABEL_LIMIT_MESSAGE,
  labelRequestSchema,
} from "@drumside/domain/labels/labelRequest.js";
import { useLocales } from "expo-localization";
import { useRef } from "react";
import { FormProvider, useWatch } from "react-hook-form";
import { useAppForm } from "../../hooks/useAppForm.js";
import { useDeviceValue } from "../../hooks/useDeviceValue.js";
import { useEngine, useIsOffline } from "../../hooks/useWorkspace.js";
import { presets, spacing } from "../../theme/index.js";
import FormFooter from "../form/FormFooter.js";
import NumberField from "../form/NumberField.js";
import SegmentField from "../form/SegmentField.js";
import Notice from "../Notice.js";
import PrintButton from "../PrintButton.js";
import Row from "../Row.js";
import Sheet from "./Sheet.js";

const LETTER_REGIONS = ["US", "CA", "MX"];

const FORMAT_OPTIONS = Object.entries(LABEL_FORMATS).map(
  ([value, { name }]) => ({ value, label: name }),
);

const isSheetFormat = (format) => countLabelsPerPage(LABEL_FORMATS[format]) > 1;

function CountField(fieldProps) {
  return (
    <NumberField inputMode="numeric" style={presets.fill} {...fieldProps} />
  );
}

function PrintForm({
  kind,
  ids,
  title,
  lastFormat,
  onFormatUsed,
  onPrinted,
  onClose,
}) {
  const engine = useEngine();
  const isOffline = useIsOffline();
  const outputFileRef = useRef(null);

  async function outputLabels({ format, copyCount, startPosition }) {
    const labelRequest = parseInput(labelRequestSchema, {
      kind,
      ids,
      format,
      copyCount,
      startPosition: isSheetFormat(format) ? startPosition : 1,
    });
    // The server prints its own records, so pending edits must reach it first.
    await engine.synchronize();
    const isCompleted = await outputFileRef.current((api) =>
      api.fetchLabels(labelRequest),
    );
    await onFormatUsed(format);
    if (!isCompleted) return;
    onPrinted?.();
    onClose();
  }

  const form = useAppForm({
    defaultValues: { format: lastFormat, copyCount: "1", startPosition: "1" },
    save: outputLabels,
  });
  const format = useWatch({ control: form.control, name: "format" });

  function submitForm(outputFile) {
    outputFileRef.current = outputFile;
    return form.submit();
  }

  return (
    <FormProvider {...form}>
      <Sheet
        title={title}
        icon="print-outline"
        onDismiss={onClose}
        footer={
          <FormFooter form={form}>
            <PrintButton
              label="Print"
              downloadLabel="Create PDF"
              onPress={submitForm}
            />
          </FormFooter>
        }
      >
        <SegmentField
          name="format"
          label="Paper"
          hint={LABEL_FORMATS[format].description}
          options={FORMAT_OPTIONS}
        />
        <Row gap={spacing.gap} align="flex-start">
          <CountField name="copyCount" label="Copies" />
          {isSheetFormat(format) && (
            <CountField
              name="startPosition"
              label="First free label"
              hint="Across, then down"
            />
          )}
        </Row>
        {isOffline ? (
          <Notice tone="amber" message="Labels need a connection." />
        ) : (
          <Notice
            message={`Print at actual size, on one side. ${LABEL_LIMIT_MESSAGE}.`}
          />
        )}
      </Sheet>
    </FormProvider>
  );
}

/** Prints or shares the labels of the `kind` records in `ids`. */
export default function PrintLabelsSheet(formProps) {
  const [{ regionCode }] = useLocales();
  const [lastFormat, updateLastFormat] = useDeviceValue(
    "labelFormat",
    LETTER_REGIONS.includes(regionCode) ? "letter" : "a4",
  );
  if (!lastFormat) return null;
  return (
    <PrintForm
      {...formProps}
      lastFormat={lastFormat}
      onFormatUsed={(format) => updateLastFormat(() => format)}
    />
  );
}
