import { useEffect, useRef } from "react";
import { AccessibilityInfo } from "react-native";

/** Has the screen reader announce `text` each time it changes to something other than null. */
export function useAnnouncement(text, { shouldAnnounceFirst = true } = {}) {
  const lastText = useRef(shouldAnnounceFirst ? null : text);

  useEffect(() => {
    if (text && text !== lastText.current) AccessibilityInfo.announceForAccessibility(text);
    lastText.current = text;
  }, [text]);
}
