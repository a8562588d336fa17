import ProgressBar from "../../components/ProgressBar.js";

/** `value` and `total` are decimal strings. */
export default function ShareBar({ value, total }) {
  const fraction = Number(total) > 0 ? Number(value) / Number(total) : 0;
  return <ProgressBar label="Share of the total" fraction={fraction} />;
}
