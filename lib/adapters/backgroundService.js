import { AppRegistry, Platform } from "react-native";
import { stopService, updateService, waitForServiceStop } from "../../modules/rollcue-background";
import { warnOnFailure } from "./warnOnFailure";

// ConnectionService.kt starts the task of this name.
const HEADLESS_TASK_NAME = "RollcueConnection";

/** Android's foreground service. iOS keeps the link through its bluetooth-central mode. */
export function createBackgroundService() {
  if (Platform.OS !== "android") {
    return { update() {}, stop() {} };
  }

  // Without an activity, React Native runs timers only while a headless task is pending. The task
  // must resolve: React Native never finishes one that rejects.
  AppRegistry.registerHeadlessTask(
    HEADLESS_TASK_NAME,
    () => () => warnOnFailure(`Headless task ${HEADLESS_TASK_NAME}`, waitForServiceStop),
  );

  function update({ title, text, actions }) {
    warnOnFailure(`Service update to "${text}"`, () => updateService({ title, text, actions }));
  }

  function stop() {
    warnOnFailure("Service stop", stopService);
  }

  return { update, stop };
}
