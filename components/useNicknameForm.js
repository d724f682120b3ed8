import { useState } from "react";
import { parseNickname } from "../lib/camera/nickname";

/** The state of a nickname form. `saveNickname(nickname)` rejects when storage fails. */
export function useNicknameForm(initialText, saveNickname) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const [isSaving, setIsSaving] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    // An empty field is a step on the way to a new name, so it is an error only on Save.
    setError(nextText.trim() === "" ? null : parseNickname(nextText).error);
  }

  async function submit() {
    const { nickname, error: validationError } = parseNickname(text);
    setError(validationError);
    if (validationError || isSaving) return;
    setIsSaving(true);
    try {
      await saveNickname(nickname);
    } catch {
      setError("Could not save. Free up space on this phone and try again.");
      setIsSaving(false);
    }
  }

  return { text, error, isSaving, changeText, submit };
}
