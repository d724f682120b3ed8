import { router } from "expo-router";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCREEN_MARGIN } from "../assets/themes/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";
import { StorageErrorBanner } from "./StorageErrorBanner";
import { useTheme } from "./useTheme";

/** A scrolling screen. With a `title` it has a back button; `footer` stays above the keyboard. */
export function Screen({ title, footer, children }) {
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
          <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        </View>
      )}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && bottomPadding]}
      >
        <StorageErrorBanner />
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, bottomPadding]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: { paddingTop: 8, paddingLeft: 4, flexDirection: "row", alignItems: "center" },
  title: { flex: 1, marginLeft: -4, paddingRight: SCREEN_MARGIN },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10, gap: 14 },
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, gap: 10 },
});
