/** The `subscribe` half of a fake adapter, with `emit` for the test or simulator that drives it. */
export function createEventSource() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    getListenerCount: () => listeners.size,
  };
}
