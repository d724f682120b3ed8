import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { FONT_ASSETS } from "../../assets/themes/typography";
import { DialMark } from "../DialMark";
import { useApp } from "../useServices";
import { useTheme } from "../useTheme";
import { StorageFailure } from "./StorageFailure";

/** Draws `children` once the fonts and the stored data have loaded. */
export function LaunchGate({ children }) {
  const palette = useTheme();
  const launchState = useApp((app) => app.launchState);
  // The system font stands in for one that fails to load.
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isLoading = launchState === "loading" || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) {
    return (
      <View style={[styles.splash, { backgroundColor: palette.background }]}>
        <DialMark size={160} />
      </View>
    );
  }
  if (launchState === "ready") return children;
  return <StorageFailure isDatabaseTooNew={launchState === "databaseTooNew"} />;
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: "center", justifyContent: "center" },
});
