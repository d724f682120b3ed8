import { parsePresets } from "../protocol/presets";
import { createGetPresetsRequest } from "../protocol/requests";

/** Owns `presets` and `presetsState` ("cached", "loading", "current" or "failed") in `store`. */
export function createPresetSync({ store, getLink }) {
  async function refreshPresets() {
    const link = getLink();
    if (!link) return;
    store.setState({ presetsState: "loading" });
    const { outcome, payload } = await link.sendRequest(createGetPresetsRequest());
    if (!link.isOpen()) return;
    const presets = outcome === "confirmed" ? parsePresets(payload) : null;
    store.setState(presets ? { presets, presetsState: "current" } : { presetsState: "failed" });
  }

  /** An unknown active preset was created on the camera after the list was read. */
  function handleStatuses({ presetId }) {
    const { presets, presetsState } = store.getState();
    if (presetId === undefined || presetsState !== "current") return;
    if (!presets.some(({ id }) => id === presetId)) refreshPresets();
  }

  return { refreshPresets, handleStatuses };
}
