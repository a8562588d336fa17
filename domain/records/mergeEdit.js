import isDeepEqual from "fast-deep-equal";
import { z } from "zod";
import { pickCurrentFields } from "./editTimes.js";
import { completeGroups, flattenGroups, nestGroups } from "./fieldGroups.js";

// `lists` describes each list field whose parts are edited like fields of their own:
// `splitList(list)` returns its parts by key, and `joinParts(parts)` is the inverse.
// For `groups`, see fieldGroups.js.

/** The input field `baseLists`, if there are `lists`. `fields` has their schemas. */
export function createBaseListFields(lists, fields) {
  if (!lists) return {};
  const shape = Object.keys(lists).map((name) => [name, fields[name]]);
  return {
    baseLists: z
      .object(Object.fromEntries(shape))
      .partial()
      .optional()
      .describe(
        "The lists that the edit started from. Only what differs from them is edited",
      ),
  };
}

function pickEditedParts({ splitList }, editedList, baseList) {
  const baseParts = baseList ? splitList(baseList) : {};
  return Object.fromEntries(
    Object.entries(splitList(editedList)).filter(
      ([key, part]) => !isDeepEqual(part, baseParts[key]),
    ),
  );
}

/** `pickCurrentFields` for the edit `context.input` of the record `previous`. */
export function mergeEdit(context, previous, { groups, lists = {} }) {
  const { id, baseLists, ...edits } = context.input;
  const listNames = Object.keys(lists).filter((name) => edits[name]);
  const editedParts = Object.fromEntries(
    listNames.map((name) => [
      name,
      pickEditedParts(lists[name], edits[name], baseLists?.[name]),
    ]),
  );
  const edit = pickCurrentFields(
    context,
    id,
    flattenGroups({ ...edits, ...editedParts }, { ...groups, ...editedParts }),
  );
  const fields = nestGroups(edit.fields);
  for (const name of listNames.filter((listName) => fields[listName])) {
    const { splitList, joinParts } = lists[name];
    fields[name] = joinParts({ ...splitList(previous[name]), ...fields[name] });
  }
  return {
    fields: completeGroups(fields, previous, groups),
    editTimes: edit.editTimes,
  };
}
