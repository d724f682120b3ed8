import { relaunchApp, waitUntil } from "../support/actions";
import { countRequests, getCameras, getWriteTimes } from "../support/observations";
import { advanceTime, CONNECT_MS, launchApp, launchRecordingApp } from "../support/testApp";

const HELMET = { nickname: "Helmet" };

function getPairing(app) {
  return app.services.pairing.store.getState();
}

/** Begins to pair with the last of the app's fake cameras. */
function beginPairing(app) {
  app.services.pairing.pairDevice(app.fakeCameras.at(-1).getAdvertisement());
}

async function runPairing(app) {
  beginPairing(app);
  await waitUntil(() => getPairing(app).step !== "connecting");
}

async function pairCamera(app, nickname) {
  await runPairing(app);
  await app.services.pairing.saveCamera(nickname);
  await advanceTime(CONNECT_MS);
}

describe("a new camera", () => {
  test("is offered its advertised name as the nickname", async () => {
    const app = await launchApp({ cameras: [{}] });

    await runPairing(app);

    expect(getPairing(app).candidate.record.nickname).toBe("GoPro 4821");
  });

  test("has its pairing screen closed", async () => {
    const app = await launchApp({ cameras: [{}] });

    await runPairing(app);

    expect(app.fakeCamera.state).toMatchObject({ isBonded: true, isPairingMode: false });
  });

  test("is stored with a UUID, its model and its firmware", async () => {
    const app = await launchApp({ cameras: [{ modelId: 65 }] });

    await pairCamera(app, "Helmet");
    await relaunchApp(app);

    expect(getCameras(app)).toMatchObject([
      {
        id: expect.stringMatching(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/),
        bleDeviceId: "device-GoPro 4821",
        nickname: "Helmet",
        modelId: 65,
        modelName: "HERO13 Black",
        firmware: "H24.01.02.04.00",
      },
    ]);
  });

  test("becomes the active and only connected camera", async () => {
    const app = await launchApp({ cameras: [HELMET, {}] });

    await pairCamera(app, "Chest");

    expect(app.getRemote().cameraId).toBe(getCameras(app)[1].id);
    expect(app.fakeCameras.map((camera) => camera.isLinked())).toEqual([false, true]);
  });

  test("may take 30 s to bond", async () => {
    const app = await launchApp({ cameras: [{ faults: { isUnresponsive: true } }] });
    beginPairing(app);

    await advanceTime(30_000);
    app.fakeCamera.setFaults({ isUnresponsive: false });
    await advanceTime(CONNECT_MS);

    expect(getPairing(app).step).toBe("naming");
  });

  test("is paired although Set Pairing State is not answered", async () => {
    const app = await launchApp({ cameras: [{}] });
    beginPairing(app);
    await waitUntil(() => getWriteTimes(app, "finishPairing").length > 0);

    app.fakeCamera.setFaults({ isUnresponsive: true });
    await advanceTime(6000);

    expect(getPairing(app).step).toBe("naming");
  });

  test("leaves a recording of the previous camera running", async () => {
    const app = await launchRecordingApp({ cameras: [HELMET, {}] });

    await pairCamera(app, "Chest");

    expect(countRequests(app, "stop")).toBe(0);
    expect(getCameras(app)[0].storedStatus.recording).toBe("uncertain");
  });
});

describe("a known camera that lost its bond", () => {
  const RESET_CAMERA = { cameras: [{ ...HELMET, isBonded: false, isPairingMode: true }] };

  test("is offered its previous nickname", async () => {
    const app = await launchApp(RESET_CAMERA);

    await runPairing(app);

    expect(getPairing(app).candidate.record.nickname).toBe("Helmet");
  });

  test("updates its record and connects again", async () => {
    const app = await launchApp(RESET_CAMERA);
    app.fakeCamera.update({ firmware: "H23.01.02.40.00" });

    await pairCamera(app, "Helmet");

    expect(getCameras(app)).toMatchObject([{ id: "id-Helmet", firmware: "H23.01.02.40.00" }]);
    expect(app.getRemote()).toMatchObject({ connection: "connected", connectError: null });
  });
});

describe.each([
  ["is not in pairing mode", { isPairingMode: false }, "pairingFailed"],
  ["is out of range", { isInRange: false }, "pairingFailed"],
  ["never answers", { faults: { isUnresponsive: true } }, "pairingFailed"],
  ["has an unknown model id", { modelId: 70 }, "modelNotSupported"],
])("a camera that %s", (_, state, errorCode) => {
  test(`fails with ${errorCode}`, async () => {
    const app = await launchApp({ cameras: [state] });

    await runPairing(app);

    expect(getPairing(app)).toMatchObject({ step: "selecting", errorCode });
  });

  test("is not stored, and the app returns to the previous camera", async () => {
    const app = await launchApp({ cameras: [HELMET, state] });

    await runPairing(app);
    await advanceTime(CONNECT_MS);

    expect(app.storage.selectRows("SELECT nickname FROM cameras")).toEqual([HELMET]);
    expect(app.getRemote()).toMatchObject({ cameraId: "id-Helmet", connection: "connected" });
  });
});

test.each([
  ["connecting", beginPairing],
  ["naming", runPairing],
])("cancelling while %s stores nothing and returns to the previous camera", async (_, pair) => {
  const app = await launchApp({ cameras: [HELMET, {}] });
  await pair(app);

  app.services.pairing.reset();
  await advanceTime(CONNECT_MS);

  expect(app.storage.selectRows("SELECT nickname FROM cameras")).toEqual([HELMET]);
  expect(app.getRemote()).toMatchObject({ cameraId: "id-Helmet", connection: "connected" });
});

test("pairing fails at once when Bluetooth turns off", async () => {
  const app = await launchApp({ cameras: [{}] });
  beginPairing(app);

  app.phone.bluetooth.setState("off");

  expect(getPairing(app).errorCode).toBe("pairingFailed");
});
