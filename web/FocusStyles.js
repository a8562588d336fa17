import { colors } from "../theme/index.js";

// The ring is inset, because a scroll view clips what is outside its content.
const FOCUS_CSS = `
  [tabindex]:focus-visible { outline: 2px solid ${colors.surfaceInverse}; outline-offset: -2px; }
  [role=heading]:focus-visible { outline: none; }
`;

export default function FocusStyles() {
  return <style>{FOCUS_CSS}</style>;
}
