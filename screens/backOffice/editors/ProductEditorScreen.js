import { getProductRole } from "@drumside/domain/products/coffee.js";
import MenuCard from "../../../components/MenuCard.js";
import {
  PRODUCT_FORM,
  USUAL_PACK_UNITS,
} from "../../../components/records/productForm.js";
import { useRecord } from "../../../hooks/useRecords.js";
import { useEngine, useRoastery } from "../../../hooks/useWorkspace.js";
import { showToast } from "../../../store/toastStore.js";
import { statuses } from "../../../theme/index.js";
import EditorScreen from "./EditorScreen.js";

function CoffeeLinkCard({ product }) {
  const coffee = useRecord("products", product.coffeeId);
  const link = {
    icon: "flame-outline",
    title: "Coffee and recipe",
    subtitle: coffee
      ? `Pack of ${coffee.name}`
      : statuses.productRole[getProductRole(product)].label,
    routeName: "CoffeeEditor",
    params: { productId: product.id },
  };
  return <MenuCard links={[link]} />;
}

export default function ProductEditorScreen({ navigation, route }) {
  const engine = useEngine();
  const unit = USUAL_PACK_UNITS[useRoastery().weightUnit];

  function offerCoffeeSetup(productId) {
    const { isCoffee } = engine.getRecords().get("products", productId);
    const setupAction = {
      label: "Set up its coffee",
      onPress: () => navigation.navigate("CoffeeEditor", { productId }),
    };
    navigation.goBack();
    showToast("Product saved", isCoffee ? setupAction : undefined);
  }

  return (
    <EditorScreen
      definition={PRODUCT_FORM}
      recordId={route.params?.productId}
      initialFields={{ unit }}
      renderExtras={(product) => <CoffeeLinkCard product={product} />}
      onCreated={offerCoffeeSetup}
    />
  );
}
