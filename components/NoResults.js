import EmptyState from "./EmptyState.js";

export default function NoResults({ noun }) {
  return (
    <EmptyState
      icon="search-outline"
      title={`No matching ${noun}`}
      message="Check the spelling, or widen the search."
    />
  );
}
