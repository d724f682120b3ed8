import { AppState } from "react-native";

// iOS is "inactive" under Control Center or a system prompt, and also on the way to and from the
// background, so that state keeps the previous value.
function resolveIsForeground(state, wasForeground) {
  return state === "inactive" ? wasForeground : state === "active";
}

export function createAppState() {
  const listeners = new Set();
  let subscription = null;
  let wasForeground = false;

  function isForeground() {
    // React Native updates currentState before it calls handleChange, which owns the transition.
    if (!subscription) {
      wasForeground = resolveIsForeground(AppState.currentState, wasForeground);
    }
    return wasForeground;
  }

  function handleChange(state) {
    const isNowForeground = resolveIsForeground(state, wasForeground);
    if (isNowForeground !== wasForeground) {
      wasForeground = isNowForeground;
      [...listeners].forEach((listener) => listener(isNowForeground));
    }
  }

  function subscribe(listener) {
    wasForeground = isForeground();
    listeners.add(listener);
    subscription ??= AppState.addEventListener("change", handleChange);
    return function unsubscribe() {
      listeners.delete(listener);
      if (listeners.size === 0) {
        subscription?.remove();
        subscription = null;
      }
    };
  }

  return { isForeground, subscribe };
}
