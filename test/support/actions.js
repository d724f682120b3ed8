import { parseHex } from "./hex";
import { advanceTime, CONNECT_MS, launchApp, REPLY_MS } from "./testApp";

const POLL_INTERVAL_MS = 10;

/** Open GoPro status ids, for the fake camera's `omittedStatusIds` and `refusedStatusIds`. */
export const STATUS_IDS = { encoding: 10, duration: 13, battery: 70, tooCold: 85 };

/** Initial state of a fake camera that is in Photo mode. */
export const PHOTO_MODE = { groupId: 1001, presetId: 65536 };

/** Returns launch options for one paired camera, "Helmet", with the initial `state`. */
export function createCameraOptions(state) {
  return { cameras: [{ nickname: "Helmet", ...state }] };
}

/** Returns the initial state of a fake camera that has been recording for `durationSec`. */
export function createRecordingState(durationSec) {
  return { captureStartedAt: Date.now() - durationSec * 1000 };
}

/** Advances time until `predicate()` is true, and resolves to the milliseconds that passed. */
export async function waitUntil(predicate, timeoutMs = 60_000) {
  const startedAt = Date.now();
  while (!predicate()) {
    if (Date.now() - startedAt >= timeoutMs) {
      throw new Error(`Condition ${predicate} was not met within ${timeoutMs} ms`);
    }
    await advanceTime(POLL_INTERVAL_MS);
  }
  return Date.now() - startedAt;
}

export function waitForConnection(app, connection) {
  return waitUntil(() => app.getRemote().connection === connection);
}

export function waitForPhase(app, phase) {
  return waitUntil(() => app.getPhase() === phase);
}

export function pressShutter(app, waitMs = REPLY_MS) {
  app.getSession().pressShutter();
  return advanceTime(waitMs);
}

export function markHilight(app, waitMs = REPLY_MS) {
  app.getSession().markHilight();
  return advanceTime(waitMs);
}

export function selectMode(app, mode) {
  app.getSession().selectMode(mode);
  return advanceTime(REPLY_MS);
}

export function moveOutOfRange(app) {
  app.fakeCamera.update({ isInRange: false });
}

/** Resolves once the app has reconnected by itself and read the camera's status. */
export async function moveIntoRange(app) {
  app.fakeCamera.update({ isInRange: true });
  await waitForConnection(app, "connected");
  await advanceTime(CONNECT_MS);
}

export function moveToBackground(app) {
  app.phone.appState.setForeground(false);
}

export function moveToForeground(app) {
  app.phone.appState.setForeground(true);
}

/** Moves the clock without running timers, which then fire `durationMs` late. */
export function suspendProcess(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

export function injectPacket(app, channel, hex) {
  app.fakeCamera.sendPackets(channel, [parseHex(hex)]);
}

export function changeSettings(app, changes) {
  app.services.settingsStore.setState(changes);
}

/** Kills the process once its pending writes have finished, and launches a new one. */
export async function relaunchApp(app, phoneOptions) {
  await advanceTime(0);
  await app.launch(phoneOptions);
}

/** Launches in the background, which loads the stored cameras and does not connect. */
export function launchHeadlessApp(options) {
  return launchApp({ ...options, isForeground: false });
}

/** Launches with an idle camera in range, a cached status, no link and no retry. */
export async function launchDisconnectedApp(options = {}) {
  const app = await launchApp({
    ...options,
    settings: { ...options.settings, autoReconnect: false },
  });
  app.fakeCamera.dropLink();
  return app;
}

/** Resolves to the handler's result, advancing time until the quick action has finished. */
export async function runQuickAction(app, action, requestedAt) {
  let result = null;
  app.phone.quickActions.request(action, requestedAt).then((value) => (result = value));
  await waitUntil(() => result !== null);
  return result;
}
