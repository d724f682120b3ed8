import { moveOutOfRange, waitUntil } from "../support/actions";
import { advanceTime, launchApp } from "../support/testApp";

const ADVERTISEMENT_MS = 500;

async function launchScanningApp(cameras) {
  const app = await launchApp({ cameras });
  app.services.discovery.startScan();
  await advanceTime(ADVERTISEMENT_MS);
  return app;
}

function getDiscovery(app) {
  return app.services.discovery.store.getState();
}

test("lists each advertising camera once, with its name and model", async () => {
  const app = await launchScanningApp([{ modelId: 62 }, { modelId: 65 }, { power: "off" }]);

  await advanceTime(5000);

  expect(getDiscovery(app).devices).toMatchObject([
    { name: "GoPro 4821", modelId: 62 },
    { name: "GoPro 4822", modelId: 65 },
  ]);
});

test.each([true, false])("reports isPairing = %s from the advertisement", async (isPairingMode) => {
  const app = await launchScanningApp([{ isPairingMode }]);

  expect(getDiscovery(app).devices[0].isPairing).toBe(isPairingMode);
});

test("shows more signal bars for a stronger signal", async () => {
  const app = await launchScanningApp([-95, -80, -65, -45].map((rssi) => ({ rssi })));

  expect(getDiscovery(app).devices.map(({ signalLevel }) => signalLevel)).toEqual([1, 2, 3, 4]);
});

test("keeps the row order when the signal changes", async () => {
  const app = await launchScanningApp([{ rssi: -50 }, { rssi: -90 }]);

  app.fakeCameras[0].update({ rssi: -95 });
  app.fakeCameras[1].update({ rssi: -40 });
  await advanceTime(ADVERTISEMENT_MS);

  expect(getDiscovery(app).devices.map(({ name }) => name)).toEqual(["GoPro 4821", "GoPro 4822"]);
});

test("keeps the name when a later result has none", async () => {
  const app = await launchScanningApp([{}]);

  app.fakeCamera.update({ name: null });
  await advanceTime(ADVERTISEMENT_MS);

  expect(getDiscovery(app).devices[0].name).toBe("GoPro 4821");
});

test("scans for 30 s", async () => {
  const app = await launchScanningApp([{}]);

  const waitMs = await waitUntil(() => app.transport.getActiveScans().length === 0);

  expect(ADVERTISEMENT_MS + waitMs).toBe(30_000);
});

test("keeps the list after the scan has ended", async () => {
  const app = await launchScanningApp([{}]);

  await advanceTime(30_000);

  expect(getDiscovery(app)).toMatchObject({ scanEndsAt: null, devices: [{ name: "GoPro 4821" }] });
});

test("Rescan drops the cameras that have gone", async () => {
  const app = await launchScanningApp([{}]);
  moveOutOfRange(app);

  app.services.discovery.startScan();
  await advanceTime(ADVERTISEMENT_MS);

  expect(getDiscovery(app).devices).toEqual([]);
});

test("Rescan replaces the running scan with one of 30 s", async () => {
  const app = await launchScanningApp([{}]);
  await advanceTime(20_000);

  app.services.discovery.startScan();

  expect(app.transport.getActiveScans()).toHaveLength(1);
  expect(await waitUntil(() => app.transport.getActiveScans().length === 0)).toBe(30_000);
});

test("ends the scan and reports a scan error", async () => {
  const app = await launchScanningApp([{}]);

  app.transport.failScans("locationOff");

  expect(getDiscovery(app).errorCode).toBe("locationOff");
  expect(app.transport.getActiveScans()).toEqual([]);
});
