import { AppState, Platform } from "react-native";
import { createBleTransport } from "../../lib/adapters/bleTransport";
import { createEventSource } from "../fakes/eventSource";
import { createFakeBleManager } from "../fakes/fakeBleManager";

export const START_PACKET = Uint8Array.of(0x03, 0x01, 0x01, 0x01);
export const HARDWARE_INFO_PACKET = Uint8Array.of(0x01, 0x3c);

/** Gives each test of the file fake timers, and restores mocks after it. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers();
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.restoreAllMocks();
  });
}

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Advances time and returns "resolved", "pending", or the `code` with which `promise` rejected. */
export async function getOutcome(promise, durationMs = 2000) {
  let outcome = "pending";
  promise.then(
    () => (outcome = "resolved"),
    (error) => (outcome = error.code),
  );
  await advanceTime(durationMs);
  return outcome;
}

export function setPlatform(platform, version) {
  jest.replaceProperty(Platform, "OS", platform);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

export function spyOnWarnings() {
  return jest.spyOn(console, "warn").mockImplementation(() => undefined);
}

/** Drives React Native's mocked AppState. */
export function installAppState(initialState) {
  const changes = createEventSource();
  AppState.currentState = initialState;
  AppState.addEventListener.mockImplementation((_, listener) => ({
    remove: changes.subscribe(listener),
  }));
  return {
    setState(state) {
      AppState.currentState = state;
      changes.emit(state);
    },
    getListenerCount: changes.getListenerCount,
  };
}

export function createBleFixture({ platform = "ios", ...options }) {
  setPlatform(platform);
  const manager = createFakeBleManager({ platform, ...options });
  return { manager, transport: createBleTransport(() => manager) };
}
