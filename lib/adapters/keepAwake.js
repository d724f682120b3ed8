import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { warnOnFailure } from "./warnOnFailure";

const TAG = "recording";

export function createKeepAwake() {
  let wasActivated = false;

  function activate() {
    wasActivated = true;
    warnOnFailure(`Keep-awake activation of "${TAG}"`, async () => {
      // Android keeps the tag when its activity is destroyed, and while a tag is held it does not
      // set the flag on the new window.
      await Promise.all([deactivateKeepAwake(TAG), activateKeepAwakeAsync(TAG)]);
    });
  }

  function deactivate() {
    // Android rejects this call without an activity, as in a headless launch.
    if (wasActivated) {
      wasActivated = false;
      warnOnFailure(`Keep-awake deactivation of "${TAG}"`, () => deactivateKeepAwake(TAG));
    }
  }

  return { activate, deactivate };
}
