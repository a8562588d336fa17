import { countLabelsPerPage } from "@drumside/domain/labels/labelFormats.js";
import { LABEL_LIMIT_MESSAGE } from "@drumside/domain/labels/labelRequest.js";
import { usesLetterPaper } from "@drumside/domain/team/printFormat.js";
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
import SelectField from "../form/SelectField.js";
import Notice from "../Notice.js";
import PrintButton from "../PrintButton.js";
import Row from "../Row.js";
import Sheet from "./Sheet.js";

const MAX_SEGMENT_COUNT = 3;

const isSheetFormat = (format) => countLabelsPerPage(format) > 1;

function CountField(fieldProps) {
  return (
    <NumberField inputMode="numeric" style={presets.fill} {...fieldProps} />
  );
}

function PaperFields({ formats, countLabel }) {
  const format = formats[useWatch({ name: "format" })];
  const options = Object.entries(formats).map(([value, { name }]) => ({
    value,
    label: name,
  }));
  const PaperField =
    options.length > MAX_SEGMENT_COUNT ? SelectField : SegmentField;
  return (
    <>
      <PaperField
        name="format"
        label="Paper"
        hint={format.description}
        options={options}
      />
      {(Boolean(countLabel) || isSheetFormat(format)) && (
        <Row gap={spacing.gap} align="flex-start">
          {countLabel && <CountField name="copyCount" label={countLabel} />}
          {isSheetFormat(format) && (
            <CountField
              name="startPosition"
              label="First free label"
              hint="Across, then down"
            />
          )}
        </Row>
      )}
    </>
  );
}

function PrintForm({
  title,
  formats,
  countLabel,
  defaultCount = 1,
  createFetch,
  lastFormat,
  onFormatUsed,
  onPrinted,
  onClose,
  children,
}) {
  const engine = useEngine();
  const isOffline = useIsOffline();
  const outputFileRef = useRef(null);

  async function outputLabels({ format, copyCount, startPosition }) {
    const fetchFile = createFetch({
      format,
      copyCount,
      startPosition: isSheetFormat(formats[format]) ? startPosition : 1,
    });
    // The server prints its own records, so pending edits must reach it first.
    await engine.synchronize();
    const isCompleted = await outputFileRef.current(fetchFile);
    await onFormatUsed(format);
    if (!isCompleted) return;
    onPrinted?.();
    onClose();
  }

  const form = useAppForm({
    defaultValues: {
      format: lastFormat,
      copyCount: String(defaultCount),
      startPosition: "1",
    },
    save: outputLabels,
  });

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
        {children}
        <PaperFields formats={formats} countLabel={countLabel} />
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

/**
 * Prints or shares labels on one of `formats`. The device remembers the last one
 * under `storageKey`.
 *
 * - `countLabel`, `defaultCount`: the field `copyCount`, if there is one
 * - `createFetch({format, copyCount, startPosition})`: returns `api => file`, or
 *   throws a Refusal
 */
export default function LabelPaperSheet({ storageKey, ...formProps }) {
  const [{ regionCode }] = useLocales();
  const [lastFormat, updateLastFormat] = useDeviceValue(
    storageKey,
    usesLetterPaper(regionCode) ? "letter" : "a4",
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
