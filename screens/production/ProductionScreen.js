import { View } from "react-native";
import RefreshButton from "../../components/RefreshButton.js";
import Row from "../../components/Row.js";
import TabScreen from "../../components/screen/TabScreen.js";
import Segments from "../../components/Segments.js";
import { useRouteChoice } from "../../hooks/useRouteChoice.js";
import { presets } from "../../theme/index.js";
import ActiveOrderList from "./ActiveOrderList.js";
import RoastedStockList from "./RoastedStockList.js";

const SEGMENTS = [
  { value: "orders", label: "Active loads" },
  { value: "stock", label: "Roasted stock" },
];

export default function ProductionScreen() {
  const [segment, setSegment] = useRouteChoice(
    "view",
    SEGMENTS.map(({ value }) => value),
  );
  return (
    <TabScreen
      title="Production"
      toolbar={
        <Row>
          <View style={presets.fill}>
            <Segments
              label="View"
              options={SEGMENTS}
              value={segment}
              onChange={setSegment}
            />
          </View>
          <RefreshButton />
        </Row>
      }
    >
      {segment === "orders" ? <ActiveOrderList /> : <RoastedStockList />}
    </TabScreen>
  );
}
