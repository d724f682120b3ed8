// Every palette has the same keys, so a component never branches on the theme.

export const SHUTTER_COLOR = "#E5213B";
export const SHUTTER_OFFLINE_COLOR = "#8E1526";
export const SHUTTER_TEXT_COLOR = "#FFFFFF";
export const STRIPE_COLORS = ["#A50D26", "#7D0A1D"];
export const SCAN_COLOR = "#38BDF8";
export const SWITCH_THUMB_COLOR = "#FFFFFF";
export const SCRIM_COLOR = "rgba(0, 0, 0, 0.6)";

export const darkPalette = {
  background: "#0D0F13",
  surface: "#171A20",
  border: "#242A33",
  text: "#EDEFF3",
  secondaryText: "#98A0AE",
  primary: "#FFFFFF",
  primaryText: "#0D0F13",
  tick: "#39414D",
  success: "#22C55E",
  warning: "#FFD166",
  error: "#F87171",
  scheme: "dark",
};

export const lightPalette = {
  background: "#FFFFFF",
  surface: "#F5F5F7",
  border: "#E8E8ED",
  text: "#1D1D1F",
  secondaryText: "#66666B",
  primary: "#1D1D1F",
  primaryText: "#FFFFFF",
  tick: "#C7C7CE",
  success: "#15803D",
  warning: "#B45309",
  // #DC2626 reaches only 4.4:1 on the surface color.
  error: "#D42020",
  scheme: "light",
};

export const recordingPalette = {
  background: "#C8102E",
  surface: "rgba(0, 0, 0, 0.22)",
  border: "rgba(255, 255, 255, 0.16)",
  text: "#FFFFFF",
  secondaryText: "#FFE3E6",
  primary: "#FFFFFF",
  primaryText: "#9B0C23",
  tick: "rgba(255, 255, 255, 0.32)",
  success: "#7CF5A8",
  warning: "#FFD166",
  error: "#FFFFFF",
  scheme: "dark",
};
