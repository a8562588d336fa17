import { StyleSheet } from "react-native";
import AppText from "../../../components/AppText.js";
import Icon from "../../../components/Icon.js";
import Row from "../../../components/Row.js";
import Touchable from "../../../components/Touchable.js";
import { colors, presets, sizes } from "../../../theme/index.js";

const ICONS_BY_ROLE = {
  checkbox: { checked: "checkbox", unchecked: "square-outline" },
  radio: { checked: "radio-button-on", unchecked: "radio-button-off" },
};

export default function ChoiceRow({ role, label, isChecked, onPress }) {
  const icon = ICONS_BY_ROLE[role][isChecked ? "checked" : "unchecked"];
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress}>
      <Row style={styles.row}>
        <Icon name={icon} size={24} color={colors.primary} />
        <AppText style={presets.fill}>{label}</AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget },
});
