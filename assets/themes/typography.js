import { Outfit_400Regular } from "@expo-google-fonts/outfit/400Regular";
import { Outfit_500Medium } from "@expo-google-fonts/outfit/500Medium";
import { Outfit_600SemiBold } from "@expo-google-fonts/outfit/600SemiBold";
import { Outfit_700Bold } from "@expo-google-fonts/outfit/700Bold";

export const FONT_ASSETS = {
  Outfit_400Regular,
  Outfit_500Medium,
  Outfit_600SemiBold,
  Outfit_700Bold,
};

const REGULAR = "Outfit_400Regular";
const MEDIUM = "Outfit_500Medium";
const SEMIBOLD = "Outfit_600SemiBold";
const BOLD = "Outfit_700Bold";

// Equal-width digits keep a changing number from shifting the text around it.
const TABULAR = { fontVariant: ["tabular-nums"] };

export const TEXT_VARIANTS = {
  timer: { fontFamily: SEMIBOLD, fontSize: 78, ...TABULAR },
  preset: { fontFamily: SEMIBOLD, fontSize: 34, letterSpacing: -0.5 },
  headline: { fontFamily: SEMIBOLD, fontSize: 30, letterSpacing: -0.4 },
  value: { fontFamily: SEMIBOLD, fontSize: 27, ...TABULAR },
  cameraName: { fontFamily: BOLD, fontSize: 26, letterSpacing: -0.3 },
  title: { fontFamily: SEMIBOLD, fontSize: 21, letterSpacing: -0.2 },
  rowTitle: { fontFamily: SEMIBOLD, fontSize: 18 },
  action: { fontFamily: SEMIBOLD, fontSize: 16 },
  subtitle: { fontFamily: MEDIUM, fontSize: 17 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: MEDIUM, fontSize: 14 },
  caption: { fontFamily: REGULAR, fontSize: 14 },
  section: { fontFamily: SEMIBOLD, fontSize: 13, letterSpacing: 1, textTransform: "uppercase" },
};
