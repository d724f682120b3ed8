import { MODES } from "./modes";

const MODEL_DEFAULTS = {
  minimumFirmware: "01.10.00",
  // Offered only until the camera has reported its own preset groups.
  defaultModes: MODES,
  unsupportedStatuses: [],
};

export const SUPPORTED_MODELS = [
  {
    id: 55,
    name: "HERO9 Black",
    minimumFirmware: "01.70.00",
    unsupportedStatuses: ["isCardSlow"],
  },
  { id: 57, name: "HERO10 Black" },
  { id: 58, name: "HERO11 Black" },
  {
    id: 60,
    name: "HERO11 Black Mini",
    defaultModes: ["video"],
    unsupportedStatuses: ["remainingPhotos"],
  },
  { id: 62, name: "HERO12 Black" },
  { id: 65, name: "HERO13 Black" },
  { id: 64, name: "MAX 2" },
].map((model) => ({ ...MODEL_DEFAULTS, ...model }));

/** Returns null for an unsupported `modelId`. */
export function findModel(modelId) {
  return SUPPORTED_MODELS.find((model) => model.id === modelId) ?? null;
}

/** Removes the product prefix: "H24.01.02.04.00" is version "02.04.00". */
export function getFirmwareVersion(firmware) {
  return firmware.split(".").slice(2, 5).join(".");
}

export function isFirmwareOutdated(model, firmware) {
  const version = getFirmwareVersion(firmware);
  // Every component has two digits, so string order is version order.
  return version !== "" && version < model.minimumFirmware;
}
