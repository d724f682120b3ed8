import { createBleTransport } from "../../lib/adapters/bleTransport";
import { createBleError } from "../fakes/fakeBleScan";
import { createFakeCamera } from "../fakes/fakeCamera";
import {
  advanceTime,
  createBleFixture,
  getOutcome,
  HARDWARE_INFO_PACKET,
  installFakeTimers,
  spyOnWarnings,
  START_PACKET,
} from "./helpers";

installFakeTimers();

function createFixture({ isBonded = true, ...options } = {}) {
  const camera = createFakeCamera({ isBonded });
  const { manager, transport } = createBleFixture({ cameras: [camera], ...options });
  const onDisconnect = jest.fn();
  const connect = (shouldBond = false) =>
    transport.connect(camera.state.deviceId, { shouldBond, onDisconnect });
  const getDisconnectCodes = () => onDisconnect.mock.calls.map(([error]) => error.code);
  return { camera, manager, transport, connect, getDisconnectCodes };
}

async function createConnectedFixture(options) {
  const fixture = createFixture(options);
  expect(await getOutcome(fixture.connect())).toBe("resolved");
  return fixture;
}

test("does not construct the manager before it is needed", () => {
  const getManager = jest.fn();

  createBleTransport(getManager).disconnect();

  expect(getManager).not.toHaveBeenCalled();
});

test("connect waits for PoweredOn while the state is Unknown", async () => {
  const { manager, connect } = createFixture({ state: "Unknown" });
  const connectPromise = connect();
  await advanceTime(3000);

  manager.setState("PoweredOn");

  expect(await getOutcome(connectPromise)).toBe("resolved");
});

test.each(["PoweredOff", "Unauthorized", "Resetting"])(
  "connect fails at once in %s",
  async (state) => {
    const { connect } = createFixture({ state });

    expect(await getOutcome(connect(), 0)).toBe("failed");
  },
);

test("a connect cancelled in Unknown does not start at PoweredOn", async () => {
  const { camera, manager, transport, connect } = createFixture({ state: "Unknown" });
  const outcome = getOutcome(connect(), 0);
  transport.disconnect();
  await outcome;

  manager.setState("PoweredOn");
  await advanceTime(2000);

  expect(camera.isLinked()).toBe(false);
});

test("a failed discovery releases the connection", async () => {
  const { camera, manager, connect } = createFixture();
  manager.faults.discover = createBleError(300);

  expect(await getOutcome(connect())).toBe("failed");
  expect(camera.isLinked()).toBe(false);
});

test("bonding fails after 30 s without an answer", async () => {
  const { manager, connect } = createFixture({ isBonded: false });
  manager.faults.read = Infinity;
  const connectPromise = connect(true);

  expect(await getOutcome(connectPromise, 30_000)).toBe("pending");
  expect(await getOutcome(connectPromise, 1000)).toBe("pairingFailed");
});

test("a link drop during bonding is a pairing failure", async () => {
  const { camera, manager, connect } = createFixture({ isBonded: false });
  manager.faults.read = Infinity;
  const connectPromise = connect(true);
  await advanceTime(2000);

  camera.dropLink();

  expect(await getOutcome(connectPromise)).toBe("pairingFailed");
});

test("a late disconnect event from the earlier link does not end the new one", async () => {
  const { camera, manager, transport, connect, getDisconnectCodes } =
    await createConnectedFixture();
  manager.faults.disconnectEventDelayMs = 1500;

  transport.disconnect();
  await getOutcome(connect(), 3000);

  expect(camera.isLinked()).toBe(true);
  expect(getDisconnectCodes()).toEqual([]);
});

test("an immediate reconnect succeeds while Android still reports the old connection", async () => {
  const { manager, transport, connect } = await createConnectedFixture({ platform: "android" });
  manager.faults.connectedStateLagMs = 200;

  transport.disconnect();

  expect(await getOutcome(connect())).toBe("resolved");
});

test("a link drop is reported while Android still reports the connection", async () => {
  const { camera, manager, getDisconnectCodes } = await createConnectedFixture({
    platform: "android",
  });
  manager.faults.connectedStateLagMs = 200;

  camera.dropLink();
  await advanceTime(500);

  expect(getDisconnectCodes()).toEqual(["failed"]);
});

test("a cancellation that never settles does not block the next connect", async () => {
  const { camera, manager, transport, connect } = await createConnectedFixture();
  jest.spyOn(manager, "cancelDeviceConnection").mockReturnValueOnce(new Promise(jest.fn()));
  transport.disconnect();
  camera.dropLink();

  expect(await getOutcome(connect(), 3000)).toBe("resolved");
});

test("Bluetooth turning off ends the link at once", async () => {
  const { manager, getDisconnectCodes } = await createConnectedFixture();

  manager.setState("PoweredOff");

  expect(getDisconnectCodes()).toEqual(["failed"]);
});

test("send issues the native write synchronously", async () => {
  const { manager, transport } = await createConnectedFixture();
  const write = jest.spyOn(manager, "writeCharacteristicWithResponseForDevice");

  transport.send("command", START_PACKET);

  expect(write).toHaveBeenCalledTimes(1);
});

test.each(["ios", "android"])(
  "a subscription without a bond is bondLost on %s",
  async (platform) => {
    const { transport, getDisconnectCodes } = await createConnectedFixture({
      platform,
      isBonded: false,
    });

    transport.onNotify("command", jest.fn());
    await getOutcome(transport.send("command", HARDWARE_INFO_PACKET));

    expect(getDisconnectCodes()).toEqual(["bondLost"]);
  },
);

test("a subscription that fails without an authentication error ends the link as failed", async () => {
  const { manager, transport, getDisconnectCodes } = await createConnectedFixture();
  manager.faults.notify = createBleError(403);

  transport.onNotify("command", jest.fn());
  await getOutcome(transport.send("command", HARDWARE_INFO_PACKET));

  expect(getDisconnectCodes()).toEqual(["failed"]);
});

test("a failed network subscription keeps the link", async () => {
  spyOnWarnings();
  const { camera, manager, transport } = await createConnectedFixture();
  manager.faults.notify = createBleError(404);

  transport.onNotify("network", jest.fn());
  await advanceTime(1000);

  expect(camera.isLinked()).toBe(true);
});

test("repeated link losses leave no listener or timer", async () => {
  const { camera, manager, transport, connect } = createFixture();

  for (let index = 0; index < 20; index += 1) {
    await getOutcome(connect());
    transport.onNotify("command", jest.fn());
    await advanceTime(500);
    camera.dropLink();
    await advanceTime(500);
  }

  expect(manager.getListenerCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});
