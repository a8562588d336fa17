import Notice from "../../../components/Notice.js";

export default function PreviewNotices({ preview: { problem, warnings } }) {
  if (problem) {
    return (
      <Notice tone="amber" icon="close-circle-outline" message={problem} />
    );
  }
  return warnings.map((message) => (
    <Notice key={message} tone="amber" message={message} />
  ));
}
