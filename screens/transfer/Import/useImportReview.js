import { keepPreviousData, useMutation } from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useState } from "react";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { useApi } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";

/** The preview of `file`, the user's choices about it, and the import itself. */
export function useImportReview(kind, file, onImported) {
  const api = useApi();
  const [{ languageTag }] = useLocales();
  const [choices, setChoices] = useState({ mapping: [], answers: {} });
  const [skipsInvalid, setSkipsInvalid] = useState(false);

  const sendFile = (options) =>
    api.importFile(kind, file.bytes, { ...choices, languageTag, ...options });

  const preview = useServerQuery(
    ["importPreview", file.id, choices],
    () => sendFile({ isDryRun: true }),
    {
      placeholderData: keepPreviousData,
      staleTime: Infinity,
      gcTime: 0,
    },
  );

  const importing = useMutation({
    mutationFn: () => sendFile({ skipsInvalid }),
    networkMode: "always",
    onSuccess(report) {
      if (report.status === "imported") return onImported(report);
      showToast("Your records changed meanwhile. Nothing was imported.");
      return preview.refetch();
    },
  });

  // Other choices refuse other rows, so skipping them needs consent again.
  function changeChoices(nextChoices) {
    setChoices(nextChoices);
    setSkipsInvalid(false);
  }

  function answerQuestion(id, value) {
    const kept = id === "sheet" ? { mapping: [], answers: {} } : choices;
    changeChoices({ ...kept, answers: { ...kept.answers, [id]: value } });
  }

  function mapColumn(header, field) {
    const otherColumns = choices.mapping.filter(
      (entry) => entry.header !== header && (!field || entry.field !== field),
    );
    const otherAnswers = Object.entries(choices.answers).filter(
      ([id]) => !id.startsWith(`${field}.`),
    );
    changeChoices({
      mapping: [...otherColumns, { header, field }],
      answers: Object.fromEntries(otherAnswers),
    });
  }

  return {
    preview,
    importing,
    answers: choices.answers,
    skipsInvalid,
    setSkipsInvalid,
    answerQuestion,
    mapColumn,
  };
}
