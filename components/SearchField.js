import { useRoute } from "@react-navigation/native";
import { useEffectEvent, useLayoutEffect } from "react";
import { useSearchText } from "../hooks/useSearchText.js";
import { useServices } from "../hooks/useServices.js";
import SearchInput from "./SearchInput.js";

function PhoneSearchField({ onSearch, ...inputProps }) {
  const linkedText = useRoute().params?.search;
  const [text, changeText] = useSearchText(onSearch);
  const applyLinkedText = useEffectEvent(changeText);
  useLayoutEffect(() => {
    if (linkedText) applyLinkedText(String(linkedText));
  }, [linkedText]);
  return <SearchInput {...inputProps} value={text} onChangeText={changeText} />;
}

/** A screen's search. A link can set its text with the route param `search`. */
export default function SearchField(fieldProps) {
  const { SearchField: Field = PhoneSearchField } = useServices();
  return <Field {...fieldProps} />;
}
