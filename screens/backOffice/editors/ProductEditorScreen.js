import { PRODUCT_FORM } from "../../../components/records/productForm.js";
import { showToast } from "../../../store/toastStore.js";
import MenuCard from "../MenuCard.js";
import EditorScreen from "./EditorScreen.js";

function renderCoffeeLink({ id }) {
  const link = {
    icon: "flame-outline",
    title: "Coffee and recipe",
    subtitle: "Its own recipe, a pack of another coffee, or not coffee",
    routeName: "CoffeeEditor",
    params: { productId: id },
  };
  return <MenuCard links={[link]} />;
}

export default function ProductEditorScreen({ navigation, route }) {
  function offerRecipe(productId) {
    navigation.goBack();
    showToast("Product saved", {
      label: "Add recipe",
      onPress: () => navigation.navigate("CoffeeEditor", { productId }),
    });
  }

  return (
    <EditorScreen
      definition={PRODUCT_FORM}
      recordId={route.params?.productId}
      renderExtras={renderCoffeeLink}
      onCreated={offerRecipe}
    />
  );
}
