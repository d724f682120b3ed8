import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { BORDER_WIDTH, SCREEN_MARGIN } from "../assets/themes/metrics";
import { SCRIM_COLOR } from "../assets/themes/palettes";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { useTheme } from "./useTheme";

/**
 * Shown while mounted. `confirm` holds the props of the button beside Cancel. Android's back button
 * cancels, and so does a tap outside, unless `hasInput` says that it could discard typed text.
 */
export function Dialog({ title, message, confirm, hasInput, onCancel, children }) {
  const palette = useTheme();
  const colors = { backgroundColor: palette.background, borderColor: palette.tick };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {!hasInput && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={onCancel}
            />
          )}
          <View aria-modal onAccessibilityEscape={onCancel} style={[styles.card, colors]}>
            <View style={styles.text}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message && <AppText tone="secondaryText">{message}</AppText>}
            </View>
            {children}
            <View style={styles.buttons}>
              <Button
                isSmall
                variant="secondary"
                label="Cancel"
                onPress={onCancel}
                style={styles.button}
              />
              {confirm && <Button isSmall style={styles.button} {...confirm} />}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  content: { flexGrow: 1, padding: SCREEN_MARGIN, alignItems: "center", justifyContent: "center" },
  card: {
    width: "100%",
    maxWidth: 350,
    padding: 20,
    gap: 18,
    borderRadius: 24,
    borderWidth: BORDER_WIDTH,
  },
  text: { gap: 6 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  button: { flexGrow: 1, minWidth: "45%" },
});
