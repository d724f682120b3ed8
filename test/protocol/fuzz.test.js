import * as fc from "fast-check";
import { parseAdvertisement } from "../../lib/protocol/advertisement";
import { parseHardwareInfo } from "../../lib/protocol/hardwareInfo";
import { classifyMessage } from "../../lib/protocol/messages";
import { createPacketAssembler } from "../../lib/protocol/packets";
import { parsePresets } from "../../lib/protocol/presets";
import { parseStatuses, UNKNOWN_STATUS } from "../../lib/protocol/statuses";
import * as encoding from "../fakes/camera/encoding";
import { getFakeModel } from "../fakes/camera/models";
import { createFakeCamera } from "../fakes/fakeCamera";
import { advanceTime, launchApp, launchRecordingApp, REPLY_MS } from "../support/testApp";

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 2000);
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const PARSER_OPTIONS = { numRuns: RUN_COUNT, seed: SEED };
const LINK_OPTIONS = { numRuns: Math.ceil(RUN_COUNT / 20), seed: SEED };
const MAX_MESSAGE_LENGTH = 0xffff;

const { state } = createFakeCamera();
const model = getFakeModel(state.modelId);
const statusElements = Object.entries(encoding.encodeStatusValues(state)).flatMap(([id, value]) => [
  Number(id),
  value.length,
  ...value,
]);
const STATUSES = [0x93, 0, ...statusElements];
const HARDWARE_INFO = [0x3c, 0, ...encoding.encodeHardwareInfo(state, model)];
const PRESETS = [0xf5, 0xf2, ...encoding.encodePresetStatus(state, model)];
const PAIRING_REPLY = [0x03, 0x81, 0x08, 0x01];
const ADVERTISEMENT = [...encoding.encodeAdvertisement(state)];

// A run of 0xff bytes is the largest length in every encoding here, varints included.
const insertion = fc.oneof(
  fc.uint8Array({ maxLength: 4 }),
  fc.nat(9).map((length) => [...new Array(length).fill(0xff), 0x01]),
);

/** Random bytes, random bytes behind a valid header, or `validBytes` with a few ranges replaced. */
function createCorruptBytes(validBytes) {
  const randomBytes = fc.uint8Array({ maxLength: 300, size: "max" });
  const edit = fc.tuple(fc.nat(validBytes.length), fc.constantFrom(0, 1, 2, Infinity), insertion);
  const mutatedBytes = fc.array(edit, { minLength: 1, maxLength: 4 }).map((edits) => {
    const bytes = [...validBytes];
    edits.forEach(([index, deleteCount, values]) => bytes.splice(index, deleteCount, ...values));
    return Uint8Array.from(bytes);
  });
  const headedBytes = randomBytes.map((body) => Uint8Array.of(...validBytes.slice(0, 2), ...body));
  return fc.oneof(randomBytes, headedBytes, { weight: 3, arbitrary: mutatedBytes });
}

const corruptPayload = fc.oneof(
  ...[STATUSES, HARDWARE_INFO, PRESETS, PAIRING_REPLY].map(createCorruptBytes),
);
const corruptPackets = fc.oneof(
  fc.array(fc.uint8Array({ maxLength: 24, size: "max" }), { maxLength: 30, size: "max" }),
  corruptPayload.map((payload) => encoding.splitPayload([...payload], 20)),
  fc.shuffledSubarray(encoding.splitPayload(PRESETS, 20)),
);

function assertForAll(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check), PARSER_OPTIONS);
}

test("the assembler decodes a valid message after any packets", () => {
  assertForAll(corruptPackets, (packets) => {
    const { appendPacket } = createPacketAssembler();
    packets.forEach(appendPacket);

    const payload = encoding.splitPayload(HARDWARE_INFO, 20).map(appendPacket).at(-1);

    expect([...payload]).toEqual(HARDWARE_INFO);
  });
});

test("the assembler never returns more bytes than it received", () => {
  assertForAll(corruptPackets, (packets) => {
    const payloads = packets.map(createPacketAssembler().appendPacket).filter(Boolean);

    expect(Buffer.concat(payloads).length).toBeLessThanOrEqual(Buffer.concat(packets).length);
  });
});

test("the assembler keeps no bytes beyond the longest message", () => {
  const { appendPacket } = createPacketAssembler();
  const continuation = Uint8Array.of(0x80, ...new Array(15).fill(7));
  appendPacket(Uint8Array.of(0x5f, 0xff, 0xff));

  const payloads = new Array(100_000).fill(continuation).map(appendPacket).filter(Boolean);

  expect(payloads.map(({ length }) => length)).toEqual([MAX_MESSAGE_LENGTH]);
});

test("parseStatuses returns only known fields with plain values", () => {
  assertForAll(createCorruptBytes(STATUSES), (payload) => {
    for (const [name, value] of Object.entries(parseStatuses(payload))) {
      expect(UNKNOWN_STATUS).toHaveProperty(name);
      if (typeof value === "number") expect(value).toBe(value >>> 0);
    }
  });
});

test("parseHardwareInfo returns null or every field", () => {
  const text = expect.any(String);
  assertForAll(createCorruptBytes(HARDWARE_INFO), (payload) => {
    const info = parseHardwareInfo(payload);

    if (info)
      expect(info).toEqual({ modelId: expect.any(Number), modelName: text, firmware: text });
  });
});

test("parsePresets returns null or whole presets, no more than the payload has bytes", () => {
  const text = expect.any(String);
  assertForAll(createCorruptBytes(PRESETS), (payload) => {
    const presets = parsePresets(payload) ?? [];

    expect(presets.length).toBeLessThanOrEqual(payload.length);
    for (const preset of presets) {
      expect(preset).toEqual({ id: expect.any(Number), name: text, mode: text, caption: text });
    }
  });
});

test.each(["command", "settings", "query", "network"])(
  "classifyMessage returns null or a known type on the %s channel",
  (channel) => {
    assertForAll(corruptPayload, (payload) => {
      const message = classifyMessage(channel, payload);

      if (message) expect(["reply", "presetNotification"]).toContain(message.type);
    });
  },
);

test("parseAdvertisement returns null or every field", () => {
  const flag = expect.any(Boolean);
  assertForAll(createCorruptBytes(ADVERTISEMENT), (bytes) => {
    const result = parseAdvertisement(bytes);

    if (result) expect(result).toEqual({ modelId: bytes[4], isAwake: flag, isPairing: flag });
  });
});

/** Calls `check(app)` after corrupt packets on the live link of each app from `launch()`. */
function assertAfterCorruptPackets(launch, check) {
  const bursts = fc.array(
    fc.tuple(fc.constantFrom("command", "settings", "query"), corruptPackets),
  );
  const property = fc.asyncProperty(bursts, async (channelPackets) => {
    jest.clearAllTimers();
    const app = await launch();
    channelPackets.forEach(([channel, packets]) => app.fakeCamera.sendPackets(channel, packets));
    // A mutation can be a valid but false status, which the app takes some seconds to correct.
    await advanceTime(10_000);
    await check(app);
    app.storage.sqlite.close();
  });
  return fc.assert(property, LINK_OPTIONS);
}

test("corrupt packets on a live link cause no command, haptic or disconnect", () =>
  assertAfterCorruptPackets(launchRecordingApp, (app) => {
    expect(app.fakeCamera.getRequests("stop")).toEqual([]);
    expect(app.phone.outputs.haptics).toEqual(["start"]);
    expect(app.getConnectTimes()).toHaveLength(1);
  }));

test("a recording is shown again after corrupt packets on a live link", () =>
  assertAfterCorruptPackets(launchRecordingApp, (app) => {
    expect(app.getPhase()).toBe("recording");
  }));

test("the shutter works after corrupt packets on a live link", () =>
  assertAfterCorruptPackets(launchApp, async (app) => {
    app.getSession().pressShutter();
    await advanceTime(REPLY_MS);

    expect(app.fakeCamera.isRecording()).toBe(true);
    expect(app.phone.outputs.haptics).toHaveLength(1);
  }));
