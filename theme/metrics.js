export const spacing = { page: 18, card: 16, gap: 12, small: 8, tiny: 4 };

export const radii = { card: 24, input: 18, tile: 16, sheet: 26, round: 999 };

export const sizes = {
  control: 52,
  touchTarget: 44,
  contentWidth: 720,
  wideContentWidth: 1180,
  sheetWidth: 560,
  railWidth: 104,
  narrowBreakpoint: 360,
  wideBreakpoint: 900,
};

export const shadows = {
  soft: "0 2px 8px rgba(157, 0, 255, 0.10)",
  raised: "0 4px 12px rgba(157, 0, 255, 0.24)",
  focus: "0 0 0 3px rgba(157, 0, 255, 0.24)",
};
