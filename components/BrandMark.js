import { SvgXml } from "react-native-svg";
import { BRAND_MARK_SVG } from "../theme/brandMark.js";

export default function BrandMark({ size }) {
  return <SvgXml xml={BRAND_MARK_SVG} width={size} height={size} aria-hidden />;
}
