import { darkPalette } from "../../assets/themes/palettes";
import { createCameraOptions } from "../support/actions";
import {
  press,
  renderApp,
  renderRecordingApp,
  screen,
  simulate,
  waitMs,
} from "../support/renderApp";

describe("the status row", () => {
  test.each(["Video", "Time Lapse"])("shows video time as h:mm in %s mode", async (mode) => {
    await renderApp();

    await press(mode, { role: "radio" });

    expect(screen.getByLabelText("Video left: 1:47")).toBeOnTheScreen();
  });

  test.each([
    ["ok", "OK"],
    ["missing", "Missing"],
    ["full", "Full"],
    ["error", "Error"],
    ["unknown", "unknown"],
  ])("labels the card status %s as %s", async (card, expectedLabel) => {
    await renderApp(createCameraOptions({ card }));

    expect(screen.getByLabelText(`Card: ${expectedLabel}`)).toBeOnTheScreen();
  });

  test("keeps cached values, dimmed, without a link", async () => {
    const { fakeCamera } = await renderApp({ settings: { theme: "dark" } });

    await simulate(fakeCamera.dropLink);

    expect(screen.getByText("82%")).toHaveStyle({ color: darkPalette.secondaryText });
  });

  test("counts the age of cached values", async () => {
    const { fakeCamera } = await renderApp();

    await simulate(() => fakeCamera.update({ isInRange: false }));
    await waitMs(14_000);

    expect(screen.getByText("updated 14s ago")).toBeOnTheScreen();
  });

  test("stays under the keep-alive interval in age while connected", async () => {
    await renderApp();

    await waitMs(60_000);

    expect(screen.getByText(/^updated [0-3]s ago$/)).toBeOnTheScreen();
  });
});

describe("an alert banner", () => {
  test.each([
    [{ isOverheating: true }, "Camera is overheating"],
    [{ isTooCold: true }, "Camera is too cold"],
    [{ batteryPercent: 20 }, "Battery is low"],
    [{ batteryPercent: 10 }, "Battery is almost empty"],
    [{ remainingVideoSec: 299 }, "Under 5 minutes of video left"],
    [{ card: "missing" }, "No card in the camera"],
    [{ card: "full" }, "Card is full"],
    [{ card: "error" }, "Card error"],
    [{ isCardSlow: true }, "Card is too slow"],
  ])("for %j reads %s and leaves the shutter enabled", async (changes, expectedTitle) => {
    const { fakeCamera } = await renderApp();

    await simulate(() => fakeCamera.update(changes));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
  });

  test("reveals the next alert when dismissed", async () => {
    await renderApp(createCameraOptions({ isOverheating: true, batteryPercent: 15 }));

    await press("Dismiss");

    expect(screen.getByText("Battery is low")).toBeOnTheScreen();
  });
});

test("a storage failure is shown and does not block the shutter", async () => {
  const { storage, fakeCamera } = await renderApp();
  storage.faults.failsToWrite = true;

  await press("Start recording");

  expect(fakeCamera.isRecording()).toBe(true);
  expect(screen.getByText("Could not save on this phone")).toBeOnTheScreen();
});

test("the timer shows hours from one hour on", async () => {
  const { fakeCamera } = await renderRecordingApp();
  const captureStartedAt = fakeCamera.state.captureStartedAt - 3_600_000;

  await simulate(() => fakeCamera.update({ captureStartedAt }));

  expect(screen.getByRole("timer")).toHaveTextContent("1:00:00");
});

test("the timer ticks between the camera's updates", async () => {
  const { fakeCamera } = await renderRecordingApp();

  await simulate(() => fakeCamera.setFaults({ isUnresponsive: true }), 4000);

  expect(screen.getByRole("timer")).toHaveTextContent("00:04");
});
