import { createFakeBluetooth } from "../fakes/fakeBluetooth";
import { createFakeCamera } from "../fakes/fakeCamera";
import { createFakeTransport } from "../fakes/fakeTransport";
import {
  advanceTime,
  createBleFixture,
  getOutcome,
  HARDWARE_INFO_PACKET,
  installFakeTimers,
  START_PACKET,
} from "./helpers";

installFakeTimers();

describe.each([
  [
    "fake transport",
    (cameras) => createFakeTransport({ cameras, bluetooth: createFakeBluetooth() }),
  ],
  ["BLE transport on iOS", (cameras) => createBleFixture({ cameras, platform: "ios" }).transport],
  [
    "BLE transport on Android",
    (cameras) => createBleFixture({ cameras, platform: "android" }).transport,
  ],
])("%s", (_, createTransport) => {
  function createFixture(cameraState) {
    const camera = createFakeCamera({ isBonded: true, ...cameraState });
    const otherCamera = createFakeCamera({ name: "GoPro 7730", isBonded: true });
    const transport = createTransport([camera, otherCamera]);
    const onDisconnect = jest.fn();
    const connect = (target = camera, options = {}) =>
      transport.connect(target.state.deviceId, { onDisconnect, ...options });
    return { camera, otherCamera, transport, onDisconnect, connect };
  }

  async function createConnectedFixture(cameraState) {
    const fixture = createFixture(cameraState);
    expect(await getOutcome(fixture.connect())).toBe("resolved");
    return fixture;
  }

  test("scan reports a camera again when its advertisement changes", async () => {
    const { camera, transport } = createFixture();
    const listener = jest.fn();
    transport.scan(listener);
    await advanceTime(1000);

    camera.pressPowerButton();
    await advanceTime(1000);

    expect(listener).toHaveBeenCalledWith(camera.getAdvertisement());
  });

  test("stopping one scan leaves another running", async () => {
    const { transport } = createFixture();
    const [stoppedListener, activeListener] = [jest.fn(), jest.fn()];
    const stopScan = transport.scan(stoppedListener);
    transport.scan(activeListener, { isLowPower: true });

    stopScan();
    await advanceTime(1000);

    expect(stoppedListener).not.toHaveBeenCalled();
    expect(activeListener).toHaveBeenCalled();
  });

  test("connect with shouldBond bonds a camera in pairing mode", async () => {
    const { camera, connect } = createFixture({ isBonded: false });

    const outcome = await getOutcome(connect(camera, { shouldBond: true }));

    expect(outcome).toBe("resolved");
    expect(camera.state.isBonded).toBe(true);
  });

  test("bonding outside pairing mode rejects with pairingFailed and leaves no link", async () => {
    const { camera, connect } = createFixture({ isBonded: false, isPairingMode: false });

    const outcome = await getOutcome(connect(camera, { shouldBond: true }));

    expect(outcome).toBe("pairingFailed");
    expect(camera.isLinked()).toBe(false);
  });

  test("connect to an unreachable camera rejects with failed, without onDisconnect", async () => {
    const { connect, onDisconnect } = createFixture({ isInRange: false });

    const outcome = await getOutcome(connect(), 16_000);

    expect(outcome).toBe("failed");
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test.each([0, 5, 100])(
    "disconnect after %i ms cancels the connect before it wakes the camera",
    async (delayMs) => {
      const { camera, transport, connect } = createFixture({ power: "asleep" });
      const connectPromise = connect();
      await advanceTime(delayMs);

      transport.disconnect();

      expect(await getOutcome(connectPromise)).toBe("cancelled");
      expect(camera.state.power).toBe("asleep");
    },
  );

  test("disconnect without a link resolves", async () => {
    const { transport } = createFixture();

    expect(await getOutcome(transport.disconnect())).toBe("resolved");
  });

  test("disconnect ends the link without onDisconnect", async () => {
    const { camera, transport, onDisconnect } = await createConnectedFixture();

    await getOutcome(transport.disconnect());

    expect(camera.isLinked()).toBe(false);
    expect(onDisconnect).not.toHaveBeenCalled();
  });

  test.each(["camera", "otherCamera"])(
    "connect to %s may follow disconnect at once",
    async (key) => {
      const fixture = await createConnectedFixture();

      fixture.transport.disconnect();
      const outcome = await getOutcome(fixture.connect(fixture[key]));

      expect(outcome).toBe("resolved");
      expect(["camera", "otherCamera"].filter((name) => fixture[name].isLinked())).toEqual([key]);
      expect(fixture.onDisconnect).not.toHaveBeenCalled();
    },
  );

  test("a dropped link calls onDisconnect once, with failed", async () => {
    const { camera, transport, onDisconnect } = await createConnectedFixture();
    transport.onNotify("command", jest.fn());
    transport.onNotify("query", jest.fn());
    await advanceTime(1000);

    camera.dropLink();
    await advanceTime(1000);

    expect(onDisconnect.mock.calls).toEqual([[expect.objectContaining({ code: "failed" })]]);
  });

  test("a shutter write starts the camera, and its acknowledgement is notified", async () => {
    const { camera, transport } = await createConnectedFixture();
    const listener = jest.fn();
    transport.onNotify("command", listener);

    await getOutcome(transport.send("command", START_PACKET));

    expect(camera.isRecording()).toBe(true);
    expect(listener.mock.calls).toEqual([[Uint8Array.of(0x02, 0x01, 0x00)]]);
  });

  test.each([
    ["settings", [0x03, 0x5b, 0x01, 0x42], 0x5b],
    ["query", [0x02, 0x13, 0x0a], 0x13],
    ["network", [0x07, 0x03, 0x01, 0x08, 0x00, 0x12, 0x01, 0x41], 0x03],
  ])("a request on %s is answered on that channel", async (channel, bytes, expectedId) => {
    const { transport } = await createConnectedFixture();
    const replyIds = [];
    transport.onNotify(channel, (packet) => replyIds.push(packet[1]));

    await getOutcome(transport.send(channel, Uint8Array.from(bytes)));

    expect(replyIds).toEqual([expectedId]);
  });

  test("writes reach the camera in call order", async () => {
    const { camera, transport } = await createConnectedFixture();

    transport.send("command", HARDWARE_INFO_PACKET);
    await getOutcome(transport.send("command", START_PACKET));

    expect(camera.requestLog.map(({ name }) => name)).toEqual(["hardwareInfo", "start"]);
  });

  test("no packet is delivered after disconnect", async () => {
    const { camera, transport } = await createConnectedFixture();
    const listener = jest.fn();
    transport.onNotify("command", listener);
    await advanceTime(1000);

    transport.disconnect();
    camera.sendPackets("command", [Uint8Array.of(0x02, 0x01, 0x00)]);

    expect(listener).not.toHaveBeenCalled();
  });

  test("a subscription does not carry over to the next link", async () => {
    const { transport, connect } = await createConnectedFixture();
    const listener = jest.fn();
    transport.onNotify("command", listener);
    transport.disconnect();
    await getOutcome(connect());

    await getOutcome(transport.send("command", START_PACKET));

    expect(listener).not.toHaveBeenCalled();
  });

  test("send without a link rejects with failed", async () => {
    const { transport } = createFixture();

    expect(await getOutcome(transport.send("command", START_PACKET))).toBe("failed");
  });

  test.each([
    [20, "resolved"],
    [21, "failed"],
  ])("the outcome of a %i-byte send is %s", async (length, expectedOutcome) => {
    const { transport } = await createConnectedFixture();

    expect(await getOutcome(transport.send("query", new Uint8Array(length)))).toBe(expectedOutcome);
  });

  test("send to a camera that lost the bond rejects with bondLost", async () => {
    const { transport } = await createConnectedFixture({ isBonded: false });

    expect(await getOutcome(transport.send("command", START_PACKET))).toBe("bondLost");
  });
});
