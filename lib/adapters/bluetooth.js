import { Linking, Platform } from "react-native";
import { State } from "react-native-ble-plx";
import { createAndroidPermission } from "./bluetoothPermission";
import { warnOnFailure } from "./warnOnFailure";

const STATE_BY_ADAPTER_STATE = {
  [State.Unknown]: "unknown",
  [State.PoweredOn]: "on",
  [State.PoweredOff]: "off",
  // Android reports Resetting while Bluetooth turns on or off.
  [State.Resetting]: "off",
  [State.Unsupported]: "off",
  [State.Unauthorized]: "unauthorized",
};

/** Combines the adapter state and the permission into "unknown", "on", "off" or "unauthorized". */
export function createBluetooth(getManager) {
  // iOS reports its permission through the adapter state.
  const permission = Platform.OS === "android" ? createAndroidPermission(publishState) : null;
  const listeners = new Set();
  let subscriptions = [];
  let adapterState = State.Unknown;
  let publishedState = "unknown";

  function getState() {
    const permissionStatus = permission?.getStatus() ?? "granted";
    if (permissionStatus === "granted") {
      return STATE_BY_ADAPTER_STATE[adapterState];
    }
    return permissionStatus === "denied" ? "unauthorized" : "unknown";
  }

  function publishState() {
    const state = getState();
    if (state !== publishedState) {
      publishedState = state;
      [...listeners].forEach((listener) => listener(state));
    }
  }

  function startMonitoring() {
    const stateSubscription = getManager().onStateChange((state) => {
      adapterState = state;
      publishState();
    }, true);
    subscriptions = [stateSubscription, permission?.startMonitoring()];
  }

  function stopMonitoring() {
    subscriptions.forEach((subscription) => subscription?.remove());
    subscriptions = [];
    adapterState = State.Unknown;
    publishState();
  }

  /** Calls `listener` with the current state as soon as it is known, and then on each change. */
  function subscribe(listener) {
    listeners.add(listener);
    if (subscriptions.length === 0) {
      startMonitoring();
    }
    if (publishedState !== "unknown") {
      listener(publishedState);
    }
    return function unsubscribe() {
      listeners.delete(listener);
      if (listeners.size === 0) {
        stopMonitoring();
      }
    };
  }

  function requestAccess() {
    // iOS prompts when the manager is constructed.
    return permission ? permission.request() : warnOnFailure("BleManager construction", getManager);
  }

  function openSettings() {
    return warnOnFailure("Linking.openSettings", () => Linking.openSettings());
  }

  return { subscribe, requestAccess, openSettings };
}
