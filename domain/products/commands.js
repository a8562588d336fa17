import { createProduct, updateProduct } from "./product.js";

export const PRODUCT_COMMANDS = [createProduct, updateProduct];
