import { useEffect, useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { BORDER_WIDTH, CARD_RADIUS } from "../assets/themes/metrics";
import { TEXT_VARIANTS } from "../assets/themes/typography";
import { MAX_NICKNAME_LENGTH, parseNickname } from "../lib/camera/nickname";
import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";
import { useTheme } from "./useTheme";

const FOCUS_DELAY_MS = 150;

/** `form` comes from `useNicknameForm`. */
export function NicknameField({ form }) {
  const palette = useTheme();
  const colors = {
    color: palette.text,
    backgroundColor: palette.surface,
    borderColor: form.error ? palette.error : palette.text,
  };
  const inputRef = useRef(null);
  useAnnouncement(form.error);

  // With autoFocus, iOS ignores selectTextOnFocus, and an Android dialog is not yet focusable.
  useEffect(() => {
    const timeoutId = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.labels}>
        <AppText variant="label">Nickname</AppText>
        <AppText variant="caption" tone="secondaryText" style={styles.count}>
          {[...parseNickname(form.text).nickname].length}/{MAX_NICKNAME_LENGTH}
        </AppText>
      </View>
      <TextInput
        aria-label="Nickname"
        ref={inputRef}
        selectTextOnFocus
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        maxFontSizeMultiplier={2}
        keyboardAppearance={palette.scheme}
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submit}
        style={[styles.input, colors]}
      />
      {form.error && (
        <AppText role="alert" variant="label" tone="error" style={styles.error}>
          {form.error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  labels: { paddingHorizontal: 4, flexDirection: "row", justifyContent: "space-between" },
  count: { fontVariant: ["tabular-nums"] },
  input: {
    ...TEXT_VARIANTS.rowTitle,
    minHeight: 58,
    paddingHorizontal: 16,
    borderRadius: CARD_RADIUS,
    borderWidth: BORDER_WIDTH,
    // The border already shows focus and errors.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  error: { paddingHorizontal: 4 },
});
