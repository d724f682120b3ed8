import { createEventSource } from "./eventSource";

/** `state` is "unknown", "on", "off" or "unauthorized". */
export function createFakeBluetooth(state = "on") {
  const changes = createEventSource();
  const bluetooth = {
    state,
    accessRequestCount: 0,
    openSettingsCount: 0,
    subscribe(listener) {
      listener(bluetooth.state);
      return changes.subscribe(listener);
    },
    async requestAccess() {
      bluetooth.accessRequestCount += 1;
    },
    openSettings() {
      bluetooth.openSettingsCount += 1;
    },
    setState(nextState) {
      bluetooth.state = nextState;
      changes.emit(nextState);
    },
  };
  return bluetooth;
}
