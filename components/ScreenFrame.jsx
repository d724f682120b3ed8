import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN } from "../assets/themes/metrics";
import { AlertBanner } from "./AlertBanner";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { useTheme } from "./useTheme";

export const CONTENT_GAP = 14;

/**
 * The header and footer around a scroll view. With a `title` it has a back button; `footer` stays
 * above the keyboard. Alerts show on every screen, because a recording goes on behind it.
 * `renderContent(scrollProps)` returns the scroll view.
 */
export function ScreenFrame({ title, footer, renderContent }) {
  const palette = useTheme();
  const insets = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) };

  return (
    // Android draws edge to edge and does not resize the window, so it needs the padding too.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: palette.background, paddingTop: insets.top }]}
    >
      {title && (
        <View style={styles.header}>
          <IconButton isPlain label="Back" icon={ChevronLeft} onPress={() => router.back()} />
          <AppText
            role="heading"
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
      )}
      <AlertBanner style={styles.alert} />
      {renderContent({
        keyboardShouldPersistTaps: "handled",
        contentContainerStyle: [styles.content, !footer && bottomPadding],
      })}
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingTop: 8, paddingLeft: 4, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, marginLeft: -4, paddingRight: SCREEN_MARGIN },
  alert: { marginHorizontal: SCREEN_MARGIN, marginVertical: 4 },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, gap: 10 },
});
