import { colors } from "./colors.js";

/** Drumside's mark: a bean inside a roasting drum, seen from the end. */
export const BRAND_MARK_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 96 96">
  <circle cx="48" cy="48" r="41" fill="none" stroke="${colors.accent}" stroke-width="7" stroke-linecap="round" stroke-dasharray="72 13.87"/>
  <g transform="rotate(32 48 48)">
    <ellipse cx="48" cy="48" rx="19" ry="26" fill="${colors.onPrimary}"/>
    <path d="M48 22c-10 16 10 36 0 52" fill="none" stroke="${colors.primaryDeep}" stroke-width="4" stroke-linecap="round"/>
  </g>
</svg>`;
