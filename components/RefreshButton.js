import { useServices } from "../hooks/useServices.js";

/** The browser's refresh button. A phone pulls the list instead, and shows none. */
export default function RefreshButton() {
  const { RefreshButton: Button } = useServices();
  return Button ? <Button /> : null;
}
