import { z } from "zod";
import { createProduct, updateProduct } from "../products/product.js";
import { pickCurrentFields, readEditTimes } from "../records/editTimes.js";
import { assertAdmin } from "../team/user.js";
import { isPositive } from "../values/decimal.js";
import { deriveId } from "../values/ids.js";
import { createMoneySchema, createPriceSchema } from "../values/schemas.js";

const SKU = "DELIVERY";

// The charge is a product, so that it has a tax rate and customer prices.
const PRODUCT_FIELDS = {
  name: "Delivery",
  sku: SKU,
  unit: "kg",
  isCoffee: false,
};

/** The `{command, input}` that gives the charge's product the price `amount`. */
function getProductChange(records, roastery, amount) {
  const newId = deriveId(roastery.id, "delivery-charge");
  const product =
    records.get("products", roastery.deliveryCharge?.productId) ??
    records.get("products", newId) ??
    records.findBy("products", "skuKey", SKU).find(({ isCoffee }) => !isCoffee);
  return product
    ? { command: updateProduct, input: { id: product.id, unitPrice: amount } }
    : {
        command: createProduct,
        input: { ...PRODUCT_FIELDS, id: newId, unitPrice: amount },
      };
}

/** Charges `amount` on orders under `minimumTotal`. With either at 0, nothing is charged. */
export const setDeliveryCharge = {
  name: "setDeliveryCharge",
  method: "POST",
  path: "/delivery-charge",
  entity: "roasteries",
  op: "action",
  input: z.object({
    amount: createPriceSchema("Charge"),
    minimumTotal: createMoneySchema("Minimum order"),
  }),
  async read(source, { amount }, options) {
    const { roastery } = options;
    if (!roastery) return;
    await Promise.all([
      readEditTimes(source, roastery.id),
      source.loadBy("products", "skuKey", [SKU]),
      source.load("products", [
        roastery.deliveryCharge?.productId,
        deriveId(roastery.id, "delivery-charge"),
      ]),
    ]);
    const { command, input } = getProductChange(source, roastery, amount);
    await command.read(source, input, options);
  },
  apply(context) {
    const { records, roastery, actor } = context;
    const { amount, minimumTotal } = context.input;
    assertAdmin(actor);
    const { command, input } = getProductChange(records, roastery, amount);
    const isCharged = isPositive(amount) && isPositive(minimumTotal);
    const { fields, editTimes } = pickCurrentFields(context, roastery.id, {
      deliveryCharge: isCharged ? { productId: input.id, minimumTotal } : null,
    });
    const changed = fields.deliveryCharge
      ? command.apply({ ...context, input }).records
      : {};
    return {
      records: {
        ...changed,
        roasteries: [{ ...roastery, ...fields }],
        editTimes: [editTimes, ...(changed.editTimes ?? [])],
      },
    };
  },
  describe: () => "Set the delivery charge",
};
