import { createJSONStorage, persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

export const SETTINGS_KEY = "rollcue.settings";
const SETTINGS_VERSION = 1;

export const DEFAULT_SETTINGS = {
  haptics: true,
  speech: false,
  keepAwake: true,
  autoReconnect: true,
  volumeKeys: "mode",
  doubleTap: false,
  theme: "system",
  activeCameraId: null,
};

const ALLOWED_VALUES = {
  volumeKeys: ["mode", "record", "off"],
  theme: ["system", "light", "dark"],
};

function isValidSetting(name, value) {
  if (name === "activeCameraId") return typeof value === "string";
  return ALLOWED_VALUES[name]?.includes(value) ?? typeof value === "boolean";
}

/** Each missing or damaged value falls back to its default by itself. */
function sanitizeSettings(storedSettings) {
  const entries = Object.entries(DEFAULT_SETTINGS).map(([name, defaultValue]) => {
    const value = storedSettings?.[name];
    return [name, isValidSetting(name, value) ? value : defaultValue];
  });
  return Object.fromEntries(entries);
}

/** `store.setState(changes)` saves; `store.persist.rehydrate()` loads and never rejects. */
export function createSettingsStore({ keyValueStorage, onError }) {
  const storage = {
    getItem: (key) =>
      keyValueStorage.getItem(key).catch((error) => {
        onError(error);
        return null;
      }),
    setItem: (key, value) => keyValueStorage.setItem(key, value).catch(onError),
    removeItem: (key) => keyValueStorage.removeItem(key).catch(onError),
  };
  return createStore(
    persist(() => DEFAULT_SETTINGS, {
      name: SETTINGS_KEY,
      version: SETTINGS_VERSION,
      storage: createJSONStorage(() => storage),
      merge: sanitizeSettings,
      skipHydration: true,
    }),
  );
}
