import { VolumeManager } from "react-native-volume-manager";
import { createVolumeKeys } from "../../lib/adapters/volumeKeys";
import { createEventSource } from "../fakes/eventSource";
import { advanceTime, installAppState, installFakeTimers, setPlatform } from "./helpers";

jest.mock("react-native-volume-manager", () => ({ VolumeManager: {} }));

const EVENT_DELAY_MS = 20;
const IDLE_DURATION_MS = 2000;

installFakeTimers();

/** The phone's volume: whole steps, and a delayed event for every change, the app's included. */
function installFakeVolume(platform, initialStep) {
  const stepCount = platform === "android" ? 15 : 16;
  const roundStep = platform === "android" ? Math.trunc : Math.round;
  const events = createEventSource();
  const phone = { step: initialStep, isOverlayEnabled: true, events, setStep };

  function setStep(requestedStep) {
    const step = Math.min(Math.max(requestedStep, 0), stepCount);
    if (step !== phone.step) {
      phone.step = step;
      const event = { volume: step / stepCount, ...(platform === "android" && { type: "music" }) };
      setTimeout(() => events.emit(event), EVENT_DELAY_MS);
    }
  }

  Object.assign(VolumeManager, {
    addVolumeListener: (listener) => ({ remove: events.subscribe(listener) }),
    getVolume: async () => ({ volume: Math.fround(phone.step / stepCount) }),
    setActive: jest.fn(),
    async setVolume(volume) {
      if (platform === "ios") phone.isOverlayEnabled = false;
      setStep(roundStep(volume * stepCount));
    },
    async showNativeVolumeUI({ enabled }) {
      phone.isOverlayEnabled = enabled;
    },
  });
  return phone;
}

describe.each(["ios", "android"])("on %s", (platform) => {
  async function subscribeToKeys(initialStep = 7) {
    setPlatform(platform);
    const appState = installAppState("active");
    const phone = installFakeVolume(platform, initialStep);
    const setAmbientAudioSession = jest.fn();
    const volumeKeys = createVolumeKeys({ setAmbientAudioSession });
    const keys = [];
    const subscribe = () => volumeKeys.subscribe((key) => keys.push(key));
    const unsubscribe = subscribe();
    await advanceTime(IDLE_DURATION_MS);

    async function changeVolume(stepChange, delayMs = IDLE_DURATION_MS) {
      phone.setStep(phone.step + stepChange);
      await advanceTime(delayMs);
    }
    return { appState, phone, keys, subscribe, unsubscribe, changeVolume, setAmbientAudioSession };
  }

  test.each([0, 7, 15])("reports each press once, starting from step %i", async (initialStep) => {
    const { keys, changeVolume } = await subscribeToKeys(initialStep);

    for (const stepChange of [1, 1, -1, -1]) await changeVolume(stepChange);

    expect(keys).toEqual(["up", "up", "down", "down"]);
  });

  test("reports a held key once", async () => {
    const { keys, changeVolume } = await subscribeToKeys();

    for (const delayMs of [500, 5, 5, 50, 50, 50, 1000]) await changeVolume(1, delayMs);

    expect(keys).toEqual(["up"]);
  });

  test.each([0, 1, 7, 13, 15])("restores step %i and the overlay on unsubscribe", async (step) => {
    const { phone, unsubscribe, changeVolume } = await subscribeToKeys(step);
    await changeVolume(1);

    unsubscribe();
    await advanceTime(IDLE_DURATION_MS);

    expect(phone).toMatchObject({ step, isOverlayEnabled: true });
    expect(phone.events.getListenerCount()).toBe(0);
  });

  test.each([0, 10, 200])(
    "resubscribing every %i ms keeps the level and reports no key",
    async (delayMs) => {
      const { phone, keys, subscribe, unsubscribe } = await subscribeToKeys(2);

      unsubscribe();
      for (let index = 0; index < 5; index += 1) {
        await advanceTime(delayMs);
        const unsubscribeAgain = subscribe();
        await advanceTime(delayMs);
        unsubscribeAgain();
      }
      await advanceTime(IDLE_DURATION_MS);

      expect(phone.step).toBe(2);
      expect(keys).toEqual([]);
    },
  );

  test("does not report an audio route change, and still reports the next press", async () => {
    const { keys, changeVolume } = await subscribeToKeys();

    await changeVolume(8);
    await changeVolume(-1);

    expect(keys).toEqual(["down"]);
  });

  test("does not apply one audio route's level to another", async () => {
    const { phone, unsubscribe, changeVolume } = await subscribeToKeys(15);
    await changeVolume(5 - phone.step);

    unsubscribe();
    await advanceTime(IDLE_DURATION_MS);

    expect(phone.step).toBe(5);
  });

  test("ignores streams other than music", async () => {
    const { phone, keys } = await subscribeToKeys();

    phone.events.emit({ volume: 0.52, type: "ring" });

    expect(keys).toEqual([]);
  });

  test.each(["inactive", "background"])(
    "leaves the volume to the rider while %s",
    async (state) => {
      const { appState, phone, keys, changeVolume } = await subscribeToKeys(0);
      appState.setState(state);
      await advanceTime(IDLE_DURATION_MS);

      await changeVolume(1);

      expect(phone.step).toBe(1);
      expect(keys).toEqual([]);
    },
  );

  test("sets the Ambient category before it activates the audio session", async () => {
    const { setAmbientAudioSession } = await subscribeToKeys();

    const [categoryOrder] = setAmbientAudioSession.mock.invocationCallOrder;
    expect(categoryOrder).toBeLessThan(VolumeManager.setActive.mock.invocationCallOrder[0]);
  });
});
