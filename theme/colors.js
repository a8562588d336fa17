export const colors = {
  primary: "#9D00FF",
  primaryPressed: "#7B00CC",
  primaryDeep: "#5C0099",
  onPrimary: "#FFFFFF",
  accent: "#F7AEF8",

  page: "#FBF7FF",
  surface: "#FFFFFF",
  surfaceBorder: "#F3E8FF",
  surfaceTint: "#F4E9FF",
  surfaceInverse: "#2A004D",
  viewfinder: "#241C2B",
  scrim: "rgba(20, 8, 30, 0.45)",

  input: "#FCFCFC",
  inputBorder: "#D0D0D0",
  track: "#E2E8F0",

  text: "#333333",
  textSecondary: "#666666",
  danger: "#DD223D",
  dangerBorder: "#FECDD3",
};

/** Colour sets for pills, notices and icon tiles. Each keeps a 4.5:1 contrast. */
export const tones = {
  slate: { text: "#475569", fill: "#F1F5F9", border: "#E2E8F0" },
  violet: { text: "#7B00CC", fill: "#F4E9FF", border: "#E4C7FF" },
  sky: { text: "#0369A1", fill: "#E0F2FE", border: "#BAE6FD" },
  blue: { text: "#1D4ED8", fill: "#DBEAFE", border: "#BFDBFE" },
  amber: { text: "#92400E", fill: "#FEF3C7", border: "#FDE68A" },
  green: { text: "#047857", fill: "#ECFDF5", border: "#A7F3D0" },
  red: { text: "#B91C1C", fill: "#FEE2E2", border: "#FECACA" },
};

export const gradients = {
  header: [colors.primaryDeep, colors.primaryPressed, colors.primary],
  launch: [colors.surfaceInverse, colors.primaryDeep, colors.primaryPressed],
};
