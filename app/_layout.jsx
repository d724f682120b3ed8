import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { FONT_ASSETS } from "../assets/themes/typography";
import { DialMark } from "../components/DialMark";
import { StorageFailure } from "../components/launch/StorageFailure";
import { ThemedStatusBar } from "../components/ThemedStatusBar";
import { useApp } from "../components/useServices";
import { useTheme } from "../components/useTheme";

export { UnexpectedError as ErrorBoundary } from "../components/launch/UnexpectedError";

// A link to any route still has Remote behind it.
export const unstable_settings = { anchor: "index" };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { background: backgroundColor } = useTheme();
  const launchState = useApp((app) => app.launchState);
  // The system font stands in for one that fails to load.
  const [hasFonts, fontError] = useFonts(FONT_ASSETS);
  const isLoading = launchState === "loading" || !(hasFonts || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) {
    return (
      <View style={[styles.root, styles.splash, { backgroundColor }]}>
        <DialMark size={160} />
      </View>
    );
  }
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
      <ThemedStatusBar />
      {launchState === "ready" ? (
        <Stack
          screenOptions={{
            headerShown: false,
            animation: "slide_from_right",
            contentStyle: { backgroundColor },
          }}
        />
      ) : (
        <StorageFailure isDatabaseTooNew={launchState === "databaseTooNew"} />
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  splash: { alignItems: "center", justifyContent: "center" },
});
