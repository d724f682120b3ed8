import { createCameraOptions } from "../support/actions";
import { press, renderApp, screen, waitMs } from "../support/renderApp";
import { WAKE_MS } from "../support/testApp";

async function renderPresets(cameraOptions) {
  const app = await renderApp(createCameraOptions(cameraOptions));
  await press("Presets");
  return app;
}

test("checks the active preset", async () => {
  await renderPresets({ presetId: 2 });

  expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
    "Cinematic, 4K · 24 · Linear",
  );
});

test("returns to Remote with the loaded preset", async () => {
  await renderPresets();

  await press(/^Slo-Mo/, { role: "radio" });

  expect(screen).toHavePathname("/");
  expect(screen.getByText("Slo-Mo")).toBeOnTheScreen();
});

test("stays open until the camera acknowledges", async () => {
  await renderPresets({ faults: { commandDelayMs: 2000 } });

  await press(/^Slo-Mo/, { role: "radio" });

  expect(screen).toHavePathname("/presets");
  expect(screen.getByRole("radio", { name: /^Slo-Mo/ })).toBeBusy();
});

test("does not navigate again when the rider left before the acknowledgement", async () => {
  await renderPresets({ faults: { commandDelayMs: 2000 } });
  await press(/^Slo-Mo/, { role: "radio" });
  await press("Back");
  await press("Settings");

  await waitMs(2000);

  expect(screen).toHavePathname("/settings");
});

test("says when the camera rejects a load", async () => {
  await renderPresets({ faults: { rejectsCommands: true } });

  await press(/^Slo-Mo/, { role: "radio" });

  expect(screen.getByText("Camera did not confirm")).toBeOnTheScreen();
});

test("says when presets cannot be read", async () => {
  await renderPresets({ faults: { refusesPresetQuery: true } });

  expect(screen.getByText("Could not read presets")).toBeOnTheScreen();
});

test("reads them again on Retry", async () => {
  const { fakeCamera } = await renderPresets({ faults: { refusesPresetQuery: true } });
  fakeCamera.setFaults({ refusesPresetQuery: false });

  await press("Retry");

  expect(screen.getAllByRole("radio")).toHaveLength(5);
});

test("says when the mode has no presets", async () => {
  await renderPresets({ presets: [] });

  expect(screen.getByText("No presets")).toBeOnTheScreen();
});

test("offers to wake a sleeping camera, which enables the list", async () => {
  await renderApp();
  await press("Sleep");
  await press("Presets");

  await press("Wake", { durationMs: WAKE_MS });

  expect(screen.getAllByRole("radio", { disabled: false })).toHaveLength(5);
});
