import { updateRoastery } from "@drumside/domain/team/roastery.js";
import { useNavigation } from "@react-navigation/native";
import AppText from "../../components/AppText.js";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import Pill from "../../components/Pill.js";
import Row from "../../components/Row.js";
import StackScreen from "../../components/screen/StackScreen.js";
import { useHasFeature, useIsFeatureInUse } from "../../hooks/useFeatures.js";
import { useEngine, useRoastery } from "../../hooks/useWorkspace.js";
import { colors, statuses } from "../../theme/index.js";
import { useHasAdminAccess } from "../backOffice/useHasAdminAccess.js";

const FEATURES = [
  {
    name: "standingOrders",
    title: "Standing orders",
    summary: "Keep each café's usual order, and confirm the week in one tap.",
    link: { label: "Open Standing orders", routeName: "StandingOrders" },
  },
  {
    name: "rounds",
    title: "The van",
    summary: "Put customers on rounds, and take a signature at each door.",
    link: { label: "Open The van", routeName: "Round" },
  },
  {
    name: "invoices",
    title: "Invoices",
    summary: "Invoice what you shipped, and see who has paid.",
    link: { label: "Open Invoices", routeName: "Invoices" },
  },
  {
    name: "buying",
    title: "Green buying",
    summary: "Keep your contracts, and be told when to call off.",
    link: { label: "Open Green buying", routeName: "Buying" },
  },
  {
    name: "bags",
    title: "Bags",
    summary: "Bag a batch ahead of orders, print bag labels and scan them.",
    link: {
      label: "Open the shelf",
      routeName: "RoastDay",
      params: { section: "shelf" },
    },
  },
  {
    name: "blends",
    title: "Blends",
    summary: "Roast coffees apart, and mix them afterwards.",
    link: { label: "Open Coffees", routeName: "Coffees" },
  },
];

function FeatureCard({ name, title, summary, link }) {
  const navigation = useNavigation();
  const engine = useEngine();
  const { id, features } = useRoastery();
  const isOn = useHasFeature(name);
  const isInUse = useIsFeatureInUse(name);
  const canSwitch = useHasAdminAccess() && !isInUse;
  const switchLabel = isOn ? "Turn off" : "Turn on";

  function switchFeature() {
    const otherNames = features.filter((other) => other !== name);
    return engine.submitChange(updateRoastery, {
      id,
      features: isOn ? otherNames : [...otherNames, name],
      baseLists: { features },
    });
  }

  return (
    <Card
      title={title}
      accessory={
        isOn && <Pill {...statuses.feature[isInUse ? "inUse" : "on"]} />
      }
    >
      <AppText color={colors.textSecondary}>{summary}</AppText>
      {(isOn || canSwitch) && (
        <Row isWrapping>
          {isOn && (
            <Button
              label={link.label}
              variant="secondary"
              isCompact
              onPress={() => navigation.navigate(link.routeName, link.params)}
            />
          )}
          {canSwitch && (
            <Button
              label={switchLabel}
              aria-label={`${switchLabel} ${title}`}
              variant={isOn ? "text" : "primary"}
              isCompact
              onPress={switchFeature}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

export default function FeaturesScreen() {
  return (
    <StackScreen title="Features">
      <AppText>
        {useHasAdminAccess()
          ? "Turn on what your roastery does. The rest stays out of everyone's way."
          : "An admin turns these on for the whole team."}
      </AppText>
      {FEATURES.map((feature) => (
        <FeatureCard key={feature.name} {...feature} />
      ))}
    </StackScreen>
  );
}
