import { createFactoryPresets, getFakeModel } from "../../test/fakes/camera/models";
import { DEFAULT_FAULTS } from "../../test/fakes/fakeCamera";

const BATTERY_STATUS_ID = 70;
const ENCODING_STATUS_ID = 10;
const HOUR_MS = 3_600_000;

// A control is `{ label, onPress, isOn }`. Without `isOn` it is a plain button.

/** Returns the groups of controls for one fake camera, as `{ title, controls }`. */
export function getCameraControls(camera) {
  const { state, faults } = camera;

  function toggleState(label, field, onValue, offValue) {
    const isOn = state[field] === onValue;
    return { label, isOn, onPress: () => camera.update({ [field]: isOn ? offValue : onValue }) };
  }

  function toggleFaults(label, changes) {
    const names = Object.keys(changes);
    const isOn = names.every((name) => String(faults[name]) === String(changes[name]));
    const defaults = Object.fromEntries(names.map((name) => [name, DEFAULT_FAULTS[name]]));
    return { label, isOn, onPress: () => camera.setFaults(isOn ? defaults : changes) };
  }

  // Only a new registration can omit a status that was already reported.
  function toggleOmission(label, statusId) {
    const control = toggleFaults(label, { omittedStatusIds: [statusId] });
    function toggleAndReconnect() {
      control.onPress();
      camera.dropLink();
    }
    return { ...control, onPress: toggleAndReconnect };
  }

  function skipHour() {
    if (camera.isRecording()) camera.update({ captureStartedAt: state.captureStartedAt - HOUR_MS });
  }

  function togglePresets() {
    const presets =
      state.presets.length > 0 ? [] : createFactoryPresets(getFakeModel(state.modelId));
    camera.update({ presets });
  }

  return [
    {
      title: "On the camera",
      controls: [
        { label: "Shutter button", onPress: camera.pressShutterButton },
        { label: "Mode button", onPress: camera.pressModeButton },
        { label: "Power button", onPress: camera.pressPowerButton },
        toggleState("Pairing mode", "isPairingMode", true, false),
        { label: "Factory reset", onPress: () => camera.update({ isBonded: false }) },
        { label: "Skip an hour", onPress: skipHour },
        { label: "Delete presets", isOn: state.presets.length === 0, onPress: togglePresets },
      ],
    },
    {
      title: "Link",
      controls: [
        toggleState("In range", "isInRange", true, false),
        { label: "Drop link", onPress: camera.dropLink },
        toggleFaults("Stop responding", { isUnresponsive: true }),
        toggleState("Held by Quik", "isHeldByOtherApp", true, false),
        toggleState("Asleep over 8 h", "power", "off", "asleep"),
        toggleFaults("Drop next connection", { droppedConnectionCount: 1 }),
      ],
    },
    {
      title: "Replies",
      controls: [
        toggleFaults("Delay acknowledgement 6 s", { commandDelayMs: 6000, ignoresShutter: true }),
        toggleFaults("Start 6 s late", { commandDelayMs: 6000, ignoresShutter: false }),
        toggleFaults("Slow replies", { replyDelayMs: 3000 }),
        toggleFaults("Lose replies", { losesReplies: true }),
        toggleFaults("Reject commands", { rejectsCommands: true }),
        toggleFaults("Acknowledge only", { commandDelayMs: 0, ignoresShutter: true }),
        toggleFaults("Slow boot", { bootDurationMs: 5000, commandReadyDelayMs: 1500 }),
        toggleFaults("Slow save", { saveDurationMs: 8000 }),
        toggleFaults("Long exposure", { photoDurationMs: 15_000 }),
        toggleOmission("Omit battery", BATTERY_STATUS_ID),
        toggleOmission("Omit encoding", ENCODING_STATUS_ID),
        toggleFaults("Refuse preset query", { refusesPresetQuery: true }),
      ],
    },
    {
      title: "Conditions",
      controls: [
        { label: "Stop by itself", onPress: () => camera.abortCapture() },
        toggleState("Overheat", "isOverheating", true, false),
        toggleState("Too cold", "isTooCold", true, false),
        toggleState("Battery 20%", "batteryPercent", 20, 82),
        toggleState("Battery 10%", "batteryPercent", 10, 82),
        toggleState("4 min left", "remainingVideoSec", 280, 6450),
        toggleState("Remove card", "card", "missing", "ok"),
        toggleState("Fill card", "card", "full", "ok"),
        toggleState("Card error", "card", "error", "ok"),
        toggleState("Slow card", "isCardSlow", true, false),
      ],
    },
  ];
}
