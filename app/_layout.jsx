import * as SplashScreen from "expo-splash-screen";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { LaunchGate } from "../components/launch/LaunchGate";
import { ThemedStack } from "../components/ThemedStack";
import { ThemedStatusBar } from "../components/ThemedStatusBar";
import { ThemeProvider } from "../components/ThemeProvider";

export { UnexpectedError as ErrorBoundary } from "../components/launch/UnexpectedError";

// A link to any route still has Remote behind it.
export const unstable_settings = { anchor: "index" };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        <ThemedStatusBar />
        <LaunchGate>
          <ThemedStack />
        </LaunchGate>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
