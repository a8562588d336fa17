import { useEffect } from "react";
import { useSheet } from "../hooks/useSheet.js";
import { FORM_SHEETS, RECORD_FORMS } from "./routes/sheets.js";

const findRecordForm = (commandName) =>
  RECORD_FORMS.find(({ create }) => create.name === commandName);

/** A sheet as JSON, or undefined if it cannot be reopened. */
export function serializeSheet(Component, { definition, ...props } = {}) {
  const name = Object.keys(FORM_SHEETS).find(
    (sheetName) => FORM_SHEETS[sheetName] === Component,
  );
  if (!name) return undefined;
  if (!definition) return { name, props };
  const { create, emptyFields } = definition;
  return findRecordForm(create.name)
    ? { name, props, recordForm: { commandName: create.name, emptyFields } }
    : undefined;
}

function deserializeProps({ props, recordForm }) {
  if (!recordForm) return props;
  const definition = findRecordForm(recordForm.commandName);
  const emptyFields = { ...definition.emptyFields, ...recordForm.emptyFields };
  return { ...props, definition: { ...definition, emptyFields } };
}

/** Opens the serialized `sheets` once. */
export function ResumedSheets({ sheets }) {
  const openSheet = useSheet();
  useEffect(() => {
    for (const sheet of sheets) {
      // An update of the app may have removed it.
      const Component = FORM_SHEETS[sheet.name];
      if (Component) openSheet(Component, deserializeProps(sheet));
    }
  }, [sheets, openSheet]);
  return null;
}
