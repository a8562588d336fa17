import Button from "../../components/Button.js";
import { useAndroidBack } from "../../hooks/useAndroidBack.js";

/** Android's back button does the same. */
export default function ChangeAddressButton({ onLeave }) {
  const goBack = () => onLeave();
  useAndroidBack(goBack);
  return (
    <Button
      label="Use another address"
      variant="text"
      isCompact
      onPress={goBack}
    />
  );
}
