import { View } from "react-native";
import { useIsNarrow } from "../hooks/useIsNarrow.js";
import { presets, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Avatar from "./Avatar.js";
import Row from "./Row.js";

/**
 * A person or a business: initials, name and `subtitle`, then `children`. A narrow
 * window leaves out the initials, or long words would break beside them.
 */
export default function ProfileHeader({ name, subtitle, isLarge, children }) {
  const isNarrow = useIsNarrow();
  return (
    <Row gap={isLarge ? spacing.card : spacing.gap}>
      {!isNarrow && <Avatar name={name} isLarge={isLarge} />}
      <View style={presets.fill}>
        <AppText variant={isLarge ? "title" : "cardTitle"}>{name}</AppText>
        <AppText variant="secondary" numberOfLines={isLarge ? undefined : 1}>
          {subtitle}
        </AppText>
        {children}
      </View>
    </Row>
  );
}
