import { AccessibilityInfo } from "react-native";
import { createScreenReader } from "../../lib/adapters/screenReader";

test("queues an announcement behind the one being spoken", () => {
  createScreenReader().announce("Recording");

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith("Recording", {
    queue: true,
  });
});
