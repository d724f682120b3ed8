import { BleAndroidErrorCode, BleATTErrorCode, BleErrorCode } from "react-native-ble-plx";

// CBError.peerRemovedPairingInformation, which BleIOSErrorCode does not list.
const IOS_PEER_REMOVED_PAIRING = 14;

const GATT_OPERATION_ERROR_CODES = [
  BleErrorCode.CharacteristicWriteFailed,
  BleErrorCode.CharacteristicReadFailed,
  BleErrorCode.CharacteristicNotifyChangeFailed,
  BleErrorCode.DescriptorWriteFailed,
];
const DETAIL_KEYS = ["errorCode", "attErrorCode", "iosErrorCode", "androidErrorCode", "reason"];

function isBondLost({ errorCode, attErrorCode, iosErrorCode, androidErrorCode }) {
  if (iosErrorCode === IOS_PEER_REMOVED_PAIRING) {
    return true;
  }
  // On a disconnect Android puts the HCI reason in attErrorCode, where 5 and 15 have other meanings.
  if (!GATT_OPERATION_ERROR_CODES.includes(errorCode)) {
    return false;
  }
  return (
    attErrorCode === BleATTErrorCode.InsufficientAuthentication ||
    attErrorCode === BleATTErrorCode.InsufficientEncryption ||
    androidErrorCode === BleAndroidErrorCode.AuthFail
  );
}

export function createTransportError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Wraps a `BleError` in a transport error whose message lists the native codes. */
export function wrapBleError(code, operation, bleError) {
  const details = DETAIL_KEYS.filter((key) => bleError[key] !== null && key in bleError).map(
    (key) => `${key}=${bleError[key]}`,
  );
  const message = `${operation} failed: ${[bleError.message, ...details].join(", ")}`;
  return Object.assign(createTransportError(code, message), { cause: bleError });
}

export function convertLinkError(operation, bleError) {
  return wrapBleError(isBondLost(bleError) ? "bondLost" : "failed", operation, bleError);
}

export function convertScanError(bleError) {
  const isLocationOff = bleError.errorCode === BleErrorCode.LocationServicesDisabled;
  return wrapBleError(isLocationOff ? "locationOff" : "failed", "Scan", bleError);
}
