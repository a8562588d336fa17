import {
  mergeChoices,
  NO_CHOICES,
} from "@drumside/domain/transfer/mergeChoices.js";
import {
  keepPreviousData,
  useMutation,
  useQueryClient,
} from "@tanstack/react-query";
import { useLocales } from "expo-localization";
import { useState } from "react";
import { useServerQuery } from "../../../hooks/useServerQuery.js";
import { useApi } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { HISTORY_QUERY_KEY } from "./useUndoImport.js";

// Another answer to these gives other headers, so no earlier choice holds.
const HEADER_QUESTION_IDS = ["sheet", "encoding"];

/** The preview of `file`, the user's choices about it, and the import itself. */
export function useImportReview(kind, file, onImported) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [{ languageTag }] = useLocales();
  const [choices, setChoices] = useState(NO_CHOICES);
  const [skipsInvalid, setSkipsInvalid] = useState(false);
  const [shownIds, setShownIds] = useState([]);

  const sendFile = (options) =>
    api.importFile(kind, file.bytes, {
      ...choices,
      fileName: file.name,
      languageTag,
      ...options,
    });

  const preview = useServerQuery(
    ["importPreview", file.id, choices],
    () => sendFile({ isDryRun: true }),
    { placeholderData: keepPreviousData, staleTime: Infinity, gcTime: 0 },
  );

  const importing = useMutation({
    mutationFn: () => sendFile({ skipsInvalid }),
    networkMode: "always",
    onSuccess(report) {
      queryClient.invalidateQueries({ queryKey: HISTORY_QUERY_KEY });
      if (report.status === "imported") return onImported(report);
      showToast("Your records changed meanwhile. Nothing was imported.");
      return preview.refetch();
    },
  });

  // Other choices refuse other rows, so skipping them needs consent again.
  function addChoices(added, isFresh = false) {
    setChoices((current) =>
      mergeChoices(isFresh ? NO_CHOICES : current, { ...NO_CHOICES, ...added }),
    );
    setSkipsInvalid(false);
  }

  // An answer shows at once, while the server reads the file again.
  function addLocalAnswer(question) {
    const { id, group, input } = question;
    const isTouched = [id, input?.id, `${group}.all`].some(
      (key) => key in choices.answers,
    );
    return {
      ...question,
      answer: choices.answers[id] ?? question.answer,
      isTouched,
    };
  }

  // A question that an answer raises follows the others, so none moves under the finger.
  const unsorted = preview.data?.questions.map(addLocalAnswer) ?? [];
  const questions = [
    ...shownIds.flatMap((id) => unsorted.filter((item) => item.id === id)),
    ...unsorted.filter(({ id }) => !shownIds.includes(id)),
  ];

  function answerQuestion(id, value) {
    setShownIds(questions.map((question) => question.id));
    addChoices({ answers: { [id]: value } }, HEADER_QUESTION_IDS.includes(id));
  }

  return {
    preview,
    importing,
    questions,
    skipsInvalid,
    setSkipsInvalid,
    hasChoices: choices !== NO_CHOICES,
    clearChoices: () => setChoices(NO_CHOICES),
    answerQuestion,
    mapColumn: (header, field) => addChoices({ mapping: [{ header, field }] }),
  };
}
