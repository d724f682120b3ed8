import { PermissionsAndroid } from "react-native";
import { createBluetooth } from "../../lib/adapters/bluetooth";
import { createFakeBleManager } from "../fakes/fakeBleManager";
import {
  advanceTime,
  installAppState,
  installFakeTimers,
  setPlatform,
  spyOnWarnings,
} from "./helpers";

const PROMPT_DURATION_MS = 3000;

installFakeTimers();

function subscribeToBluetooth(state) {
  const manager = createFakeBleManager({ state });
  const bluetooth = createBluetooth(() => manager);
  const states = [];
  const unsubscribe = bluetooth.subscribe((nextState) => states.push(nextState));
  return { manager, bluetooth, states, unsubscribe };
}

function createAndroidFixture({
  apiLevel = 34,
  initialAppState = "active",
  ...permissionState
} = {}) {
  setPlatform("android", apiLevel);
  const appState = installAppState(initialAppState);
  const permission = { isGranted: false, willGrant: true, ...permissionState };
  jest.spyOn(PermissionsAndroid, "check").mockImplementation(async () => permission.isGranted);
  // The prompt pauses the activity.
  const prompt = jest.spyOn(PermissionsAndroid, "requestMultiple").mockImplementation(async () => {
    appState.setState("background");
    await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
    permission.isGranted = permission.willGrant;
    appState.setState("active");
  });
  return { appState, permission, prompt, ...subscribeToBluetooth() };
}

test.each([
  ["PoweredOn", "on"],
  ["PoweredOff", "off"],
  ["Resetting", "off"],
  ["Unsupported", "off"],
  ["Unauthorized", "unauthorized"],
])("reports adapter state %s as %s", async (adapterState, expectedState) => {
  const { manager, states } = subscribeToBluetooth("Unknown");
  await advanceTime();

  manager.setState(adapterState);

  expect(states).toEqual([expectedState]);
});

test("gives a later subscriber the known state at once", async () => {
  const { bluetooth } = subscribeToBluetooth();
  await advanceTime();
  const listener = jest.fn();

  bluetooth.subscribe(listener);

  expect(listener.mock.calls).toEqual([["on"]]);
});

test.each([
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
  [31, ["android.permission.BLUETOOTH_SCAN", "android.permission.BLUETOOTH_CONNECT"]],
])("on API level %i requests %j", async (apiLevel, expectedPermissions) => {
  const { bluetooth, prompt } = createAndroidFixture({ apiLevel });

  bluetooth.requestAccess();
  await advanceTime();

  expect(prompt).toHaveBeenCalledWith(expectedPermissions);
});

test("does not prompt when the permission is granted", async () => {
  const { bluetooth, prompt } = createAndroidFixture({ isGranted: true });

  await bluetooth.requestAccess();

  expect(prompt).not.toHaveBeenCalled();
});

test.each([
  [true, "on"],
  [false, "unauthorized"],
])("reports nothing before the first answer (granted: %s)", async (willGrant, expectedState) => {
  const { bluetooth, states } = createAndroidFixture({ willGrant });
  await advanceTime(100);

  bluetooth.requestAccess();
  await advanceTime(PROMPT_DURATION_MS);

  expect(states).toEqual([expectedState]);
});

test("concurrent requests share one prompt", async () => {
  const { bluetooth, prompt } = createAndroidFixture();

  bluetooth.requestAccess();
  bluetooth.requestAccess();
  await advanceTime(PROMPT_DURATION_MS);

  expect(prompt).toHaveBeenCalledTimes(1);
});

test("resolves when the prompt cannot open", async () => {
  spyOnWarnings();
  const { bluetooth, prompt, states } = createAndroidFixture();
  prompt.mockRejectedValue(new Error("E_INVALID_ACTIVITY"));

  await bluetooth.requestAccess();

  expect(states).toEqual(["unauthorized"]);
});

test("notices a grant in the system settings on return to the foreground", async () => {
  const { appState, bluetooth, permission, states } = createAndroidFixture({ willGrant: false });
  bluetooth.requestAccess();
  await advanceTime(PROMPT_DURATION_MS);

  permission.isGranted = true;
  appState.setState("active");
  await advanceTime();

  expect(states).toEqual(["unauthorized", "on"]);
});

test.each([
  [true, "on"],
  [false, "unauthorized"],
])("a headless launch needs no request (granted: %s)", async (isGranted, expectedState) => {
  const { states } = createAndroidFixture({ initialAppState: "background", isGranted });

  await advanceTime();

  expect(states).toEqual([expectedState]);
});

test("releases its listeners with the last subscriber", () => {
  const { appState, manager, unsubscribe } = createAndroidFixture();

  unsubscribe();

  expect(manager.getListenerCount() + appState.getListenerCount()).toBe(0);
});
