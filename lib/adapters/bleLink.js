import { fromByteArray, toByteArray } from "base64-js";
import { BleErrorCode, State } from "react-native-ble-plx";
import { CHANNELS } from "../protocol/channels";
import { createBleConnection } from "./bleConnection";
import { convertLinkError, createTransportError } from "./bleErrors";
import { CHANNEL_UUIDS } from "./bleUuids";
import { warnOnFailure } from "./warnOnFailure";

/**
 * The lifecycle of one link: connecting -> (bonding ->) open -> closed. A link is never reopened,
 * so an event that belongs to it cannot affect a later one.
 */
export function createBleLink(manager, deviceId, { shouldBond, onDisconnect }) {
  const connection = createBleConnection(manager, deviceId);
  const subscriptions = [];
  let phase = "connecting";
  let rejectOpen = null;
  let releasePromise = null;
  let lastWrite = null;

  async function release() {
    await connection.release();
    // Removing a monitor from a live connection would write its descriptor and delay the disconnect.
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function close(
    error = createTransportError("cancelled", `Connect to ${deviceId} was cancelled`),
  ) {
    if (phase !== "closed") {
      phase = "closed";
      rejectOpen(error);
      releasePromise = release();
    }
    return releasePromise;
  }

  function handleFailure(error) {
    const wasOpen = phase === "open";
    close(error);
    if (wasOpen) {
      onDisconnect?.(error);
    }
  }

  // The event has no connection id and may belong to an earlier link to the same device.
  async function handleDisconnectEvent() {
    if (phase !== "closed" && (await connection.waitForDisconnect())) {
      const code = phase === "bonding" ? "pairingFailed" : "failed";
      handleFailure(createTransportError(code, `Device ${deviceId} disconnected`));
    }
  }

  // Resolves at PoweredOn. Unknown precedes it on an iOS cold start; any other state ends the link.
  function monitorAdapterState() {
    return new Promise((resolve) => {
      const subscription = manager.onStateChange((state) => {
        if (state === State.PoweredOn) {
          resolve();
        } else if (state !== State.Unknown || phase !== "connecting") {
          const message = `Link to ${deviceId} is unavailable in Bluetooth state ${state}`;
          handleFailure(createTransportError("failed", message));
        }
      }, true);
      subscriptions.push(subscription);
    });
  }

  function monitorDisconnect() {
    const subscription = manager.onDeviceDisconnected(deviceId, () => {
      warnOnFailure(`Disconnect check for ${deviceId}`, handleDisconnectEvent);
    });
    subscriptions.push(subscription);
  }

  function createBond() {
    phase = "bonding";
    return connection.createBond();
  }

  async function runSteps(steps) {
    for (const runStep of steps) {
      if (phase === "closed") {
        return;
      }
      await runStep();
    }
  }

  /** Connects after `previousRelease` resolves. `close` rejects the result at once. */
  function open(previousRelease) {
    return new Promise((resolve, reject) => {
      rejectOpen = reject;
      runSteps([
        () => Promise.all([previousRelease, monitorAdapterState()]),
        connection.connect,
        monitorDisconnect,
        connection.discoverServices,
        ...(shouldBond ? [createBond] : []),
        () => {
          phase = "open";
          resolve();
        },
      ]).catch(handleFailure);
    });
  }

  async function handleMonitorError(channel, bleError) {
    const error = convertLinkError(`Monitor of ${channel} on ${deviceId}`, bleError);
    if (error.code === "bondLost") {
      handleFailure(error);
    } else if (channel === CHANNELS.network) {
      // This channel only closes the camera's pairing screen; the link is usable without it.
      console.warn(error.message);
    } else if (bleError.errorCode === BleErrorCode.CharacteristicNotifyChangeFailed) {
      // Android omits the GATT status from a failed subscription. The write queued behind it
      // carries the status, and so tells a lost bond from a transient failure.
      const [{ reason: writeError }] = await Promise.allSettled([lastWrite]);
      handleFailure(writeError?.code === "bondLost" ? writeError : error);
    } else {
      handleFailure(error);
    }
  }

  function monitorChannel(channel, listener) {
    function handleEvent(bleError, characteristic) {
      if (phase !== "open") {
        return;
      }
      if (bleError) {
        handleMonitorError(channel, bleError);
      } else if (characteristic.value) {
        listener(toByteArray(characteristic.value));
      }
    }
    const { service, notify } = CHANNEL_UUIDS[channel];
    subscriptions.push(
      manager.monitorCharacteristicForDevice(deviceId, service, notify, handleEvent),
    );
  }

  async function writePacket(channel, packet) {
    const { service, write } = CHANNEL_UUIDS[channel];
    lastWrite = manager
      .writeCharacteristicWithResponseForDevice(deviceId, service, write, fromByteArray(packet))
      .catch((bleError) => {
        throw convertLinkError(`Write to ${channel} on ${deviceId}`, bleError);
      });
    await lastWrite;
  }

  return { open, close, isOpen: () => phase === "open", monitorChannel, writePacket };
}
