import { suggestCode } from "@drumside/domain/customers/suggestCode.js";
import { useEffect, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useRecordSet } from "./useRecords.js";

/** Fills `codeField` from the form's `name` until it holds a code of its own. */
export function useSuggestedCode(kind, codeField) {
  const { getValues, setValue, clearErrors } = useFormContext();
  const records = useRecordSet();
  const suggestion = suggestCode(
    useWatch({ name: "name" }),
    (code) => records.findBy(kind, `${codeField}Key`, code).length > 0,
  );
  const appliedSuggestion = useRef("");

  useEffect(() => {
    if (getValues(codeField) !== appliedSuggestion.current) return;
    appliedSuggestion.current = suggestion;
    setValue(codeField, suggestion);
    clearErrors(codeField);
  }, [suggestion, codeField, getValues, setValue, clearErrors]);
}
