import { View } from "react-native";
import NavigationItem from "./NavigationItem.js";
import { TAB_ROUTES } from "./routes/tabs.js";

export default function TabBar({ selectedName, onSelect, style }) {
  return (
    <View role="tablist" style={style}>
      {Object.entries(TAB_ROUTES).map(([name, { icon, isRaised }]) => (
        <NavigationItem
          key={name}
          role="tab"
          aria-selected={name === selectedName}
          label={name}
          icon={icon}
          isRaised={isRaised}
          isSelected={name === selectedName}
          onPress={() => onSelect(name)}
        />
      ))}
    </View>
  );
}
