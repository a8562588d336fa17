import { View } from "react-native";
import { presets, spacing } from "../theme/index.js";
import AppText from "./AppText.js";
import Avatar from "./Avatar.js";
import Row from "./Row.js";

/** A person or a business: initials, name and `subtitle`, then `children`. */
export default function ProfileHeader({ name, subtitle, isLarge, children }) {
  return (
    <Row gap={isLarge ? spacing.card : spacing.gap}>
      <Avatar name={name} isLarge={isLarge} />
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
