import { createDoubleTapTrace, createTrailVibrationTrace } from "../../test/fakes/motionTraces";

/** Returns the groups of controls for the fake phone, as `{ title, controls }`. */
export function getPhoneControls(simulator, services) {
  const { phone, transport, storageFaults } = simulator;
  const { bluetooth, appState } = phone;

  function toggleBluetooth(label, state) {
    const isOn = bluetooth.state === state;
    return { label, isOn, onPress: () => bluetooth.setState(isOn ? "on" : state) };
  }

  function replayTrace(label, createTrace) {
    return {
      label,
      onPress: () => createTrace({ startMs: Date.now() }).forEach(phone.accelerometer.emit),
    };
  }

  return [
    {
      title: "Phone",
      controls: [
        toggleBluetooth("Bluetooth off", "off"),
        toggleBluetooth("Permission denied", "unauthorized"),
        {
          label: "App in background",
          isOn: !appState.isForeground(),
          onPress: () => appState.setForeground(!appState.isForeground()),
        },
        {
          label: "Storage full",
          isOn: storageFaults.isStorageFull,
          onPress: () => (storageFaults.isStorageFull = !storageFaults.isStorageFull),
        },
        { label: "Location off", onPress: () => transport.failScans("locationOff") },
      ],
    },
    {
      title: "Triggers",
      controls: [
        { label: "Volume up", onPress: () => phone.volumeKeys.emit("up") },
        { label: "Volume down", onPress: () => phone.volumeKeys.emit("down") },
        replayTrace("Double-tap", createDoubleTapTrace),
        replayTrace("Trail vibration", createTrailVibrationTrace),
        { label: "Toggle Recording", onPress: () => phone.quickActions.request("toggle") },
        { label: "Back Tap", onPress: () => phone.quickActions.request("start") },
      ],
    },
    {
      title: "Launch",
      controls: [
        { label: "Restart app", onPress: () => simulator.restartApp(null) },
        { label: "Slow launch", onPress: () => simulator.restartApp("slow") },
        { label: "Damaged database", onPress: () => simulator.restartApp("damaged") },
        { label: "Newer database", onPress: () => simulator.restartApp("newer") },
        // Remote throws on this value, and the session's next update repairs it.
        { label: "Crash screen", onPress: () => services.remoteStore.setState({ presets: null }) },
        { label: "Fresh install", onPress: simulator.reinstallApp },
      ],
    },
  ];
}
