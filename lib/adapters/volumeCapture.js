import { Platform } from "react-native";
import { waitForDelay } from "./timers";
import { warnOnFailure } from "./warnOnFailure";

// A key produces no event at the minimum or maximum volume.
const MIN_BASELINE = 0.2;
const MAX_BASELINE = 0.8;
// One key step is 1/16 on iOS and typically 1/15 on Android.
const MAX_KEY_STEP = 0.11;
// Covers the events of a preceding setVolume or audio route change.
const SETTLE_DELAY_MS = 300;
// Android changes the volume on key down, on key up, and on the repeats that begin after 400 to
// 500 ms of a held key. All of them are one press.
const DEBOUNCE_MS = 550;

function setVolume(volumeManager, volume) {
  // Android truncates to a step, so with 100 or more steps a reported level can lose one step.
  return volumeManager.setVolume(Platform.OS === "android" ? volume + 0.001 : volume);
}

function isSameLevel(first, second) {
  // iOS may report a level that differs slightly from the one that was set.
  return Math.abs(first - second) < (Platform.OS === "ios" ? 0.026 : 0.003);
}

/**
 * Turns volume levels into key presses: holds the volume at a baseline, takes the direction from
 * each deviation, and resets it. `onLevelJump` reports a change that was not a key; the caller must
 * then call `calibrate` again.
 */
export function createVolumeCapture(volumeManager, { onKey, onLevelJump }) {
  let subscription = null;
  let baseline = null;
  // The rider's level, if the baseline had to differ from it.
  let savedVolume = null;
  let lastKey = null;

  function handleVolumeChange({ volume, type = "music" }) {
    if (type !== "music" || baseline === null || isSameLevel(volume, baseline)) {
      return;
    }
    const direction = volume > baseline ? "up" : "down";
    const timeMs = Date.now();
    const isRepeat =
      lastKey?.direction === direction && Math.abs(timeMs - lastKey.timeMs) < DEBOUNCE_MS;

    if (!isRepeat && Math.abs(volume - baseline) > MAX_KEY_STEP) {
      // The new level belongs to another audio route, which must not receive the saved one.
      baseline = null;
      savedVolume = null;
      onLevelJump();
      return;
    }
    lastKey = { direction, timeMs };
    warnOnFailure(`Volume reset to ${baseline}`, () => setVolume(volumeManager, baseline));
    if (!isRepeat) {
      onKey(direction);
    }
  }

  async function calibrate() {
    if (baseline !== null) {
      return;
    }
    const { volume } = await volumeManager.getVolume();
    const targetVolume = Math.min(Math.max(volume, MIN_BASELINE), MAX_BASELINE);
    if (targetVolume !== volume) {
      savedVolume = volume;
      await setVolume(volumeManager, targetVolume);
    }
    await waitForDelay(SETTLE_DELAY_MS);
    baseline = (await volumeManager.getVolume()).volume;
    if (Math.abs(baseline - targetVolume) > MAX_KEY_STEP) {
      // The audio route changed during the delay, or the system refused the level.
      savedVolume = null;
    }
  }

  async function start() {
    subscription = volumeManager.addVolumeListener(handleVolumeChange);
    // iOS reports changes only to an active audio session, and deactivates it in the background.
    await volumeManager.setActive(true);
    await volumeManager.showNativeVolumeUI({ enabled: false });
    await calibrate();
  }

  async function stop() {
    baseline = null;
    // setVolume comes first: it hides the overlay on iOS and registers the receiver on Android.
    if (savedVolume !== null) {
      await warnOnFailure(`Volume restore to ${savedVolume}`, () =>
        setVolume(volumeManager, savedVolume),
      );
    }
    subscription?.remove();
    await volumeManager.showNativeVolumeUI({ enabled: true });
  }

  return { start, calibrate, stop };
}
