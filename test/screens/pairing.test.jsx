import { router } from "expo-router";
import {
  pairCamera,
  press,
  renderApp,
  renderRecordingApp,
  restartApp,
  screen,
  selectNearbyCamera,
  simulate,
  typeNickname,
  waitMs,
} from "../support/renderApp";
import { CONNECT_MS } from "../support/testApp";

async function renderPairing(cameras = [{}], options = {}) {
  const app = await renderApp({ cameras, ...options });
  await press("Pair camera");
  return app;
}

async function renderNicknameForm(cameras) {
  const app = await renderPairing(cameras);
  await selectNearbyCamera(/^GoPro 4821/);
  return app;
}

describe("the empty start", () => {
  test("says when Bluetooth is off", async () => {
    await renderApp({ cameras: [], bluetoothState: "off" });

    expect(screen.getByText("Bluetooth is off")).toBeOnTheScreen();
  });

  test("leads to system settings when access was denied", async () => {
    const { phone } = await renderApp({ cameras: [], bluetoothState: "unauthorized" });

    await press("Open settings");

    expect(screen.getByText("Bluetooth access needed")).toBeOnTheScreen();
    expect(phone.bluetooth.openSettingsCount).toBe(1);
  });
});

describe("the scan", () => {
  test("lists each camera with its model, pairing mode and signal", async () => {
    await renderPairing([{ modelId: 64, isPairingMode: false, rssi: -80 }]);

    const row = screen.getByRole("button", { name: "GoPro 4821, MAX 2 · Not in pairing mode" });

    expect(row).toHaveAccessibilityValue({ text: "Signal 2 of 4" });
  });

  test("says what to try after 30 s without a camera", async () => {
    await renderPairing([]);

    await waitMs(30_000);

    expect(screen.getByText("No cameras found")).toBeOnTheScreen();
  });

  test("finds a late camera on Rescan", async () => {
    const { fakeCamera } = await renderPairing([{ isInRange: false }]);
    await waitMs(30_000);
    fakeCamera.update({ isInRange: true });

    await press("Rescan", { durationMs: 1000 });

    expect(screen.getByText("GoPro 4821")).toBeOnTheScreen();
  });

  test("starts when Bluetooth turns on", async () => {
    const { phone } = await renderPairing([{}], { bluetoothState: "off" });

    await simulate(() => phone.bluetooth.setState("on"));
    await waitMs(1000);

    expect(screen.getByText("GoPro 4821")).toBeOnTheScreen();
  });

  test("stops when the screen closes", async () => {
    const { transport } = await renderPairing();

    await press("Back");

    expect(transport.getActiveScans()).toEqual([]);
  });

  test("says when location services block it", async () => {
    const { transport } = await renderPairing();

    await simulate(() => transport.failScans("locationOff"));

    expect(screen.getByText("Location is off")).toBeOnTheScreen();
  });
});

describe("connecting", () => {
  test.each([
    [{ isPairingMode: false }, "Pairing failed — try again in pairing mode"],
    [{ modelId: 70 }, "Model not supported"],
  ])("to a camera with %j shows %s", async (camera, expectedText) => {
    await renderNicknameForm([camera]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("is cancelled by the system back button", async () => {
    const { fakeCamera } = await renderNicknameForm([{ faults: { isUnresponsive: true } }]);

    await simulate(router.back);

    expect(fakeCamera.isLinked()).toBe(false);
  });

  test("asks first while the active camera is recording", async () => {
    const { fakeCamera } = await renderRecordingApp({ cameras: [{ nickname: "Helmet" }, {}] });
    await press(/Cameras$/);
    await press("Pair new");

    await selectNearbyCamera(/^GoPro 4822/);

    expect(screen.getByText("Disconnect from Helmet?")).toBeOnTheScreen();
    expect(fakeCamera.isLinked()).toBe(true);
  });
});

describe("the nickname form", () => {
  test("starts with the advertised name", async () => {
    await renderNicknameForm();

    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("GoPro 4821");
  });

  test.each([
    ["   ", "Enter a name for this camera"],
    ["x".repeat(25), "Use 24 characters or fewer"],
  ])("refuses %j with an inline message", async (text, expectedMessage) => {
    await renderNicknameForm();

    typeNickname(text);
    await press("Save");

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("warns about firmware below the minimum", async () => {
    await renderNicknameForm([{ modelId: 55, firmware: "HD9.01.01.60.00" }]);

    expect(screen.getByText("Update the camera’s firmware")).toBeOnTheScreen();
  });

  test("keeps the typed name when storage fails", async () => {
    const { storage } = await renderNicknameForm();
    storage.faults.failsToWrite = true;

    typeNickname("Helmet");
    await press("Save");

    expect(screen.getByText(/^Could not save\./)).toBeOnTheScreen();
    expect(screen.getByLabelText("Nickname")).toHaveDisplayValue("Helmet");
  });

  test("asks before the system back button discards it", async () => {
    await renderNicknameForm();

    await simulate(router.back);

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("stores nothing when the rider leaves", async () => {
    await renderNicknameForm();
    await press("Back");

    await press("Leave", { durationMs: CONNECT_MS });

    expect(screen.getByText("No cameras paired")).toBeOnTheScreen();
  });
});

test("a restart returns to the paired camera", async () => {
  const app = await renderPairing();
  await pairCamera(/^GoPro 4821/, "  Casque é 🏂 ");

  await restartApp(app);

  expect(screen.getByRole("button", { name: "Casque é 🏂, Connected. Cameras" })).toBeOnTheScreen();
});
