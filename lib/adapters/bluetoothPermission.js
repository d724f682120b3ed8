import { AppState, PermissionsAndroid, Platform } from "react-native";
import { warnOnFailure } from "./warnOnFailure";

const ANDROID_12_API_LEVEL = 31;

function getRequiredPermissions() {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** Android's runtime permission, which the library's adapter state does not reflect. */
export function createAndroidPermission(onChange) {
  let isGranted = null;
  let hasRequested = false;
  let pendingRequest = null;

  /** Returns "unknown", "granted" or "denied". */
  function getStatus() {
    if (isGranted) {
      return "granted";
    }
    // The app prompts on its first foreground, and no banner may show before the answer. A headless
    // launch cannot prompt, so its result is final.
    const isAnswerExpected =
      !hasRequested && (pendingRequest !== null || AppState.currentState === "active");
    return isGranted === null || isAnswerExpected ? "unknown" : "denied";
  }

  async function checkPermissions() {
    const results = await Promise.all(
      getRequiredPermissions().map((permission) => PermissionsAndroid.check(permission)),
    );
    isGranted = results.every(Boolean);
  }

  async function refreshStatus() {
    await warnOnFailure("Bluetooth permission check", checkPermissions);
    onChange();
  }

  async function promptIfNeeded() {
    await checkPermissions();
    if (!isGranted) {
      await PermissionsAndroid.requestMultiple(getRequiredPermissions());
      await checkPermissions();
    }
  }

  // Android denies a second request while a prompt is open, so concurrent callers share one.
  function request() {
    pendingRequest ??= warnOnFailure("Bluetooth permission request", promptIfNeeded).then(() => {
      hasRequested = true;
      pendingRequest = null;
      onChange();
    });
    return pendingRequest;
  }

  /** Checks now and on each return to the foreground, which may be from the system settings. */
  function startMonitoring() {
    refreshStatus();
    return AppState.addEventListener("change", (state) => {
      if (state === "active") {
        onChange();
        refreshStatus();
      }
    });
  }

  return { getStatus, request, startMonitoring };
}
