import { launchHeadlessApp, runQuickAction, waitUntil } from "../support/actions";
import { launchApp } from "../support/testApp";

async function reachNamingStep(app) {
  const { pairing } = app.services;
  pairing.pairDevice(app.fakeCamera.getAdvertisement());
  await waitUntil(() => pairing.store.getState().step === "naming");
}

describe("notification permission", () => {
  test("is not requested before a camera has been saved", async () => {
    const app = await launchApp({ cameras: [{}] });

    await reachNamingStep(app);

    expect(app.phone.outputs.notificationRequestCount).toBe(0);
  });

  test("is requested when a camera has been saved", async () => {
    const app = await launchApp({ cameras: [{}] });
    await reachNamingStep(app);

    await app.services.pairing.saveCamera("Helmet");

    expect(app.phone.outputs.notificationRequestCount).toBe(1);
  });

  test("is not requested by a quick action, which has no screen", async () => {
    const app = await launchHeadlessApp();

    await runQuickAction(app, "toggle");

    expect(app.phone.outputs.notificationRequestCount).toBe(0);
  });
});

describe("Bluetooth access", () => {
  test("is not requested by a background launch", async () => {
    const app = await launchHeadlessApp();

    expect(app.phone.bluetooth.accessRequestCount).toBe(0);
  });

  test("is requested once, on first reaching the foreground", async () => {
    const app = await launchHeadlessApp();

    [true, false, true].forEach(app.phone.appState.setForeground);

    expect(app.phone.bluetooth.accessRequestCount).toBe(1);
  });
});
