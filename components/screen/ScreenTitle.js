import { useIsWide } from "../../hooks/useIsWide.js";
import { presets } from "../../theme/index.js";
import AppText from "../AppText.js";

function getVariant({ length }, isWide) {
  const lineLength = isWide ? 48 : 24;
  if (length <= lineLength) return "title";
  return length <= 2 * lineLength ? "cardTitle" : "strong";
}

/** The heading of a screen or a sheet. A long `title` is set smaller, and never cut. */
export default function ScreenTitle({ title, ...textProps }) {
  const isWide = useIsWide();
  return (
    <AppText
      variant={getVariant(title, isWide)}
      role="heading"
      maxFontSizeMultiplier={1.3}
      style={presets.fill}
      {...textProps}
    >
      {title}
    </AppText>
  );
}
