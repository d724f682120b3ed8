import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import { StyleSheet } from "react-native";
import { ServicesContext } from "../../components/useServices";
import { advanceTime, CONNECT_MS, createTestApp, REPLY_MS } from "./testApp";

// expo-router's test setup replaces Reanimated with a mock that lacks the hooks in use here.
jest.dontMock("react-native-reanimated");

export { screen };

/** Advances the fake clock and renders what happens meanwhile. */
export function waitMs(durationMs) {
  return act(() => advanceTime(durationMs));
}

/** Runs `callback`, which acts on a fake, and lets `durationMs` pass. */
export function simulate(callback, durationMs = 0) {
  return act(async () => {
    callback();
    await advanceTime(durationMs);
  });
}

/** Presses the control with the accessible `name`, and lets one command complete. */
export function press(name, { role = "button", durationMs = REPLY_MS } = {}) {
  fireEvent.press(screen.getByRole(role, { name }));
  return waitMs(durationMs);
}

export function typeNickname(text) {
  fireEvent.changeText(screen.getByLabelText("Nickname"), text);
}

/** Launches `app` as a new process and mounts the real routes on it. */
export async function mountApp(app, { initialUrl = "/", ...phoneOptions } = {}) {
  // renderRouter resets the fake timers, so it must run before the launch schedules any.
  app.launch(phoneOptions);
  const wrapper = ({ children }) => (
    <ServicesContext value={app.services}>{children}</ServicesContext>
  );
  renderRouter("./app", { initialUrl, wrapper });
  await waitMs(0);
  await waitMs(CONNECT_MS);
  return app;
}

export function restartApp(app) {
  screen.unmount();
  return mountApp(app);
}

/** By default a camera named "Helmet" is paired and connected. See `createTestApp`. */
export async function renderApp(options) {
  return mountApp(await createTestApp(options), options);
}

export async function renderRecordingApp(options) {
  const app = await renderApp(options);
  await press("Start recording");
  return app;
}

/** Starts on the pairing screen and ends on the nickname form. */
export async function selectNearbyCamera(name) {
  await waitMs(CONNECT_MS);
  await press(name, { durationMs: CONNECT_MS });
}

export async function pairCamera(name, nickname) {
  await selectNearbyCamera(name);
  typeNickname(nickname);
  await press("Save", { durationMs: CONNECT_MS });
}

export function isScreenSolidRed() {
  const { backgroundColor } = StyleSheet.flatten(screen.getByTestId("remote").props.style);
  return backgroundColor === "#C8102E" && screen.queryByTestId("stripes") === null;
}
