import { createCameraOptions } from "../support/actions";
import {
  press,
  renderApp,
  renderRecordingApp,
  screen,
  simulate,
  waitMs,
} from "../support/renderApp";

describe("while another screen covers Remote", () => {
  test("a recording that stops by itself is reported there", async () => {
    const { fakeCamera } = await renderRecordingApp();
    await press("Settings");

    await simulate(() => fakeCamera.abortCapture());

    expect(screen.getByText(/^Camera stopped recording after/)).toBeOnTheScreen();
  });

  test("link loss is reported there", async () => {
    const { fakeCamera } = await renderRecordingApp();
    await press("Settings");

    await simulate(fakeCamera.dropLink);

    expect(screen.getByText("Connection lost")).toBeOnTheScreen();
  });
});

describe("during a recording", () => {
  test("a new alert replaces an earlier notice", async () => {
    const { fakeCamera } = await renderApp(
      createCameraOptions({ faults: { commandDelayMs: 6000 } }),
    );
    await press("Start recording", { durationMs: 8000 });

    await simulate(() => fakeCamera.update({ isOverheating: true }));

    expect(screen.getByText("Camera is overheating")).toBeOnTheScreen();
  });

  test("an unconfirmed stop replaces an earlier alert", async () => {
    const { fakeCamera } = await renderRecordingApp(createCameraOptions({ batteryPercent: 15 }));
    fakeCamera.setFaults({ rejectsCommands: true });

    await press("Stop recording");

    expect(screen.getByText("Camera did not confirm")).toBeOnTheScreen();
  });
});

test("a dismissed connect hint stays away during automatic retries", async () => {
  await renderApp(createCameraOptions({ isInRange: false }));
  await waitMs(15_000);

  await press("Dismiss", { durationMs: 60_000 });

  expect(screen.queryByText("Could not reach the camera")).toBeNull();
});

test("a dismissed connect hint returns when the rider's own attempt fails", async () => {
  await renderApp(createCameraOptions({ isInRange: false }));
  await waitMs(15_000);
  await press("Dismiss");

  await press("Start recording", { durationMs: 15_000 });

  expect(screen.getByText("Could not reach the camera")).toBeOnTheScreen();
});

test("a start failure goes away with its cause", async () => {
  const { fakeCamera } = await renderApp(createCameraOptions({ card: "missing" }));
  await press("Start recording");

  await simulate(() => fakeCamera.update({ card: "ok" }));

  expect(screen.queryByText("Camera did not confirm")).toBeNull();
});

test("a recording that begins long after an unconfirmed start is not called late", async () => {
  const { fakeCamera } = await renderApp(
    createCameraOptions({ faults: { rejectsCommands: true } }),
  );
  await press("Start recording", { durationMs: 60_000 });

  await simulate(fakeCamera.pressShutterButton);

  expect(screen.queryByText(/^Camera /)).toBeNull();
});

test("a refusal goes away when the rider wakes the camera", async () => {
  await renderApp();
  await press("Sleep");
  await press("Photo", { role: "radio" });

  await press("Wake");

  expect(screen.queryByText("Wake the camera first")).toBeNull();
});
