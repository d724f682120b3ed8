import { BleManager } from "react-native-ble-plx";

/** Returns `getManager`. Construction is deferred because it opens the iOS permission prompt. */
export function createBleManagerProvider() {
  let manager = null;
  return function getManager() {
    manager ??= new BleManager();
    return manager;
  };
}
