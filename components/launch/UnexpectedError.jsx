import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Button } from "../Button";
import { ThemedStatusBar } from "../ThemedStatusBar";
import { ThemeProvider } from "../ThemeProvider";
import { ErrorScreen } from "./ErrorScreen";

/** Replaces the root layout, and with it that layout's providers. */
export function UnexpectedError({ retry }) {
  return (
    <ThemeProvider>
      <ThemedStatusBar />
      <ErrorScreen
        icon={TriangleAlert}
        title="Something went wrong"
        detail="Rollcue has not stopped your camera. If it was recording, it may still be."
      >
        <Button label="Try again" onPress={retry} />
      </ErrorScreen>
    </ThemeProvider>
  );
}
