import Button from "../../../components/Button.js";
import CuppingDetailScreen from "../../quality/CuppingDetailScreen.js";

/** The back office's view of a cupping. Under Quality it is read only. */
export default function CuppingResultScreen({ navigation, route }) {
  return (
    <CuppingDetailScreen
      navigation={navigation}
      route={route}
      footer={
        <Button
          label="Edit"
          icon="create-outline"
          variant="secondary"
          onPress={() => navigation.navigate("CuppingEditor", route.params)}
        />
      }
    />
  );
}
