import { suggestCode } from "@drumside/domain/customers/suggestCode.js";
import { useEffect, useEffectEvent, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useRecordSet } from "./useRecords.js";

/** Fills `codeField` from the form's `name` until it holds a code of its own. */
export function useSuggestedCode(kind, codeField) {
  const { getValues, setValue, clearErrors } = useFormContext();
  const records = useRecordSet();
  const name = useWatch({ name: "name" });
  const lastSuggestion = useRef("");

  const updateSuggestion = useEffectEvent(() => {
    if (getValues(codeField) !== lastSuggestion.current) return;
    lastSuggestion.current = suggestCode(
      name,
      (code) => records.findBy(kind, `${codeField}Key`, code).length > 0,
    );
    setValue(codeField, lastSuggestion.current);
    clearErrors(codeField);
  });
  useEffect(() => updateSuggestion(), [name]);
}
