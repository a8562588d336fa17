import { parseInput } from "@drumside/domain/changes/parseInput.js";
import { LABEL_FORMATS } from "@drumside/domain/labels/labelFormats.js";
import { labelRequestSchema } from "@drumside/domain/labels/labelRequest.js";
import LabelPaperSheet from "./LabelPaperSheet.js";

/** Prints or shares the labels of the `kind` records in `ids`. */
export default function PrintLabelsSheet({ kind, ids, ...sheetProps }) {
  function createFetch(values) {
    const request = parseInput(labelRequestSchema, { kind, ids, ...values });
    return (api) => api.fetchLabels(request);
  }

  return (
    <LabelPaperSheet
      {...sheetProps}
      storageKey="labelFormat"
      formats={LABEL_FORMATS}
      countLabel="Copies"
      createFetch={createFetch}
    />
  );
}
