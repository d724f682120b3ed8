import { createEventSource } from "./eventSource";
import { createFakeBluetooth } from "./fakeBluetooth";

const MAX_LOG_LENGTH = 200;

function createFakeAppState(initialIsForeground) {
  const changes = createEventSource();
  let isForeground = initialIsForeground;
  return {
    isForeground: () => isForeground,
    subscribe: changes.subscribe,
    setForeground(value) {
      if (value === isForeground) return;
      isForeground = value;
      changes.emit(value);
    },
  };
}

/**
 * The phone's adapters, apart from the transport and storage. What the app does with them is
 * recorded in `outputs`; `subscribe` reports each change to it.
 */
export function createFakePhone({ bluetoothState = "on", isForeground = true } = {}) {
  const changes = createEventSource();
  const outputs = {
    haptics: [],
    speech: [],
    speechStopCount: 0,
    announcements: [],
    // `{ kind: "confirmation" | "alert", title, body, shouldVibrate }`
    notifications: [],
    notificationRequestCount: 0,
    widgetSnapshot: null,
    serviceContent: null,
    serviceStopCount: 0,
    isScreenKeptAwake: false,
  };
  let handleQuickAction = null;
  let getWidgetSnapshot = null;

  function setOutput(name, value) {
    outputs[name] = value;
    changes.emit();
  }

  function appendOutput(name, entry) {
    setOutput(name, [...outputs[name], entry].slice(-MAX_LOG_LENGTH));
  }

  function countOutput(name) {
    setOutput(name, outputs[name] + 1);
  }

  return {
    outputs,
    subscribe: changes.subscribe,
    bluetooth: createFakeBluetooth(bluetoothState),
    appState: createFakeAppState(isForeground),
    volumeKeys: createEventSource(),
    accelerometer: createEventSource(),
    haptics: { play: (kind) => appendOutput("haptics", kind) },
    speech: {
      speak: (text) => appendOutput("speech", text),
      stop: () => countOutput("speechStopCount"),
    },
    screenReader: { announce: (text) => appendOutput("announcements", text) },
    notifications: {
      requestPermission: () => countOutput("notificationRequestCount"),
      postConfirmation: (content) =>
        appendOutput("notifications", { kind: "confirmation", ...content }),
      postAlert: (content) => appendOutput("notifications", { kind: "alert", ...content }),
    },
    keepAwake: {
      activate: () => setOutput("isScreenKeptAwake", true),
      deactivate: () => setOutput("isScreenKeptAwake", false),
    },
    widget: {
      publish: (snapshot) => setOutput("widgetSnapshot", snapshot),
      onDrawRequest: (getSnapshot) => (getWidgetSnapshot = getSnapshot),
      draw: () => getWidgetSnapshot(),
    },
    backgroundService: {
      update: (content) => setOutput("serviceContent", content),
      stop() {
        outputs.serviceContent = null;
        countOutput("serviceStopCount");
      },
    },
    quickActions: {
      subscribe: (handler) => (handleQuickAction = handler),
      request: (action, requestedAt = Date.now()) => handleQuickAction({ action, requestedAt }),
    },
  };
}
