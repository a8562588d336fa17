import { getFocusedRouteNameFromRoute } from "@react-navigation/native";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Row from "../components/Row.js";
import { useAvailableItems } from "../hooks/useFeatures.js";
import { useIsWide } from "../hooks/useIsWide.js";
import { MORE_LINKS } from "../screens/more/moreLinks.js";
import { colors, presets, shadows, sizes, spacing } from "../theme/index.js";
import NavigationItem from "./NavigationItem.js";
import { STACK_ROUTES } from "./routes/stack.js";
import { TAB_ROUTES } from "./routes/tabs.js";
import TabBar from "./TabBar.js";

const [INITIAL_TAB_NAME] = Object.keys(TAB_ROUTES);

const RAIL_LINKS = [
  MORE_LINKS.roastDay,
  MORE_LINKS.invoices,
  MORE_LINKS.reports,
  MORE_LINKS.backOffice,
];

/** The topmost route that the rail links to, or else the tab under the stack. */
function getSelectedName({ routes }) {
  const linkedRoute = routes.findLast(({ name }) =>
    RAIL_LINKS.some(({ routeName }) => routeName === name),
  );
  const [tabsRoute, firstPushedRoute] = routes;
  // A screen that was opened by its URL has no focused tab under it.
  const defaultName = firstPushedRoute
    ? STACK_ROUTES[firstPushedRoute.name].sectionName
    : INITIAL_TAB_NAME;
  return (
    linkedRoute?.name ?? getFocusedRouteNameFromRoute(tabsRoute) ?? defaultName
  );
}

function SideRail({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const selectedName = getSelectedName(state);
  const links = useAvailableItems(RAIL_LINKS);
  return (
    <ScrollView
      role="navigation"
      style={styles.rail}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top + spacing.gap,
          paddingBottom: insets.bottom + spacing.small,
        },
      ]}
    >
      <TabBar
        selectedName={selectedName}
        onSelect={(screen) => navigation.popTo("Tabs", { screen, merge: true })}
      />
      <View style={styles.links}>
        {links.map(({ routeName, title, icon }) => (
          <NavigationItem
            key={routeName}
            role="link"
            aria-current={routeName === selectedName}
            label={title}
            icon={icon}
            isSelected={routeName === selectedName}
            onPress={() =>
              navigation.navigate(routeName, undefined, {
                pop: true,
                merge: true,
              })
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

/** The stack's `layout`: in a wide window, the rail stays beside every screen. */
export default function SideRailLayout({ state, navigation, children }) {
  const isWide = useIsWide();
  // A tablet or a foldable ignores the portrait lock, and can have side insets.
  const { left, right } = useSafeAreaInsets();
  return (
    <Row
      gap={0}
      align="stretch"
      style={[presets.fill, { paddingLeft: left, paddingRight: right }]}
    >
      {isWide && <SideRail state={state} navigation={navigation} />}
      <View role="main" style={presets.fill}>
        {children}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  rail: {
    zIndex: 1,
    flexGrow: 0,
    width: sizes.railWidth,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  content: { gap: spacing.small, padding: spacing.small },
  links: {
    paddingTop: spacing.small,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceBorder,
  },
});
