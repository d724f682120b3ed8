export const MAX_NICKNAME_LENGTH = 24;

/**
 * Returns `{ nickname, error }`, where `error` is null or a message for the rider. Length counts
 * Unicode code points, after accents have been composed.
 */
export function parseNickname(text) {
  const nickname = text.normalize("NFC").trim();
  const { length } = [...nickname];
  if (length === 0) return { nickname, error: "Enter a name for this camera" };
  if (length > MAX_NICKNAME_LENGTH) {
    return { nickname, error: `Use ${MAX_NICKNAME_LENGTH} characters or fewer` };
  }
  if (/\p{Cc}/u.test(nickname)) return { nickname, error: "Use one line, without tabs" };
  return { nickname, error: null };
}

export function truncateNickname(text) {
  return [...text].slice(0, MAX_NICKNAME_LENGTH).join("");
}
