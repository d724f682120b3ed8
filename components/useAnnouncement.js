import { useEffect, useRef } from "react";
import { useServices } from "./useServices";

/** Has the screen reader announce `text` each time it changes to something other than null. */
export function useAnnouncement(text, { shouldAnnounceFirst = true } = {}) {
  const { screenReader } = useServices();
  const lastText = useRef(shouldAnnounceFirst ? null : text);

  useEffect(() => {
    if (text && text !== lastText.current) screenReader.announce(text);
    lastText.current = text;
  }, [screenReader, text]);
}
