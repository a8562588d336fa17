import { useShallow } from "zustand/react/shallow";
import { useWorkspace } from "../../hooks/useWorkspace.js";
import {
  getChangeSubjectId,
  selectFailedChanges,
} from "../../store/selectors.js";
import ChangeCard from "./ChangeCard.js";

/** The failed changes of one record, for the top of its detail screen. */
export default function FailedChanges({ recordId }) {
  const failedChanges = useWorkspace(useShallow(selectFailedChanges));
  return failedChanges
    .filter((change) => getChangeSubjectId(change) === recordId)
    .map((change) => <ChangeCard key={change.clientId} item={change} />);
}
