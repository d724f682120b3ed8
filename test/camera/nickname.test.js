import { parseNickname, truncateNickname } from "../../lib/camera/nickname";

test.each([
  ["one character", "A"],
  ["24 characters", "x".repeat(24)],
  ["24 emoji of two UTF-16 units each", "🚵".repeat(24)],
  ["Japanese", "ヘルメット"],
  ["Arabic", "خوذة"],
  ["quotes and inner spaces", `Sam's "B" cam`],
])("accepts %s", (_, nickname) => {
  expect(parseNickname(nickname)).toEqual({ nickname, error: null });
});

test("trims before it counts", () => {
  const nickname = "x".repeat(24);

  expect(parseNickname(`  ${nickname}\n`)).toEqual({ nickname, error: null });
});

test.each([
  ["an empty text", "", "Enter a name for this camera"],
  ["only whitespace", " \t\u3000", "Enter a name for this camera"],
  ["25 characters", "x".repeat(25), "Use 24 characters or fewer"],
  ["25 emoji", "🚵".repeat(25), "Use 24 characters or fewer"],
  ["a line break", "Hel\nmet", "Use one line, without tabs"],
])("refuses %s with a message", (_, text, expectedError) => {
  expect(parseNickname(text).error).toBe(expectedError);
});

test("truncates an advertised name by code points", () => {
  expect(truncateNickname("🚵".repeat(30))).toBe("🚵".repeat(24));
});
