export const NOW_MS = Date.UTC(2026, 5, 1, 9, 41);
export const EXPIRY_MS = 5 * 60_000;

const DISCONNECTED = { state: "disconnected", label: "Not connected" };
const UNCERTAIN = { state: "uncertain", label: "Recording?" };
const ASLEEP = { state: "asleep", label: "Asleep" };
const NO_CAMERA = { state: "noCamera", label: "No cameras paired" };

const FIELDS_BY_STATE = {
  connected: { state: "connected", label: "Connected", expired: DISCONNECTED },
  recording: { state: "recording", label: "Recording", expired: UNCERTAIN },
  uncertain: { ...UNCERTAIN, expired: UNCERTAIN },
  asleep: { ...ASLEEP, expired: ASLEEP },
  disconnected: { ...DISCONNECTED, expired: DISCONNECTED },
  noCamera: { ...NO_CAMERA, expired: NO_CAMERA, nickname: "Rollcue", detail: "Tap to pair" },
};

export function createSnapshot(state, overrides) {
  return {
    nickname: "Helmet",
    detail: "82% · as of 09:41",
    updatedAt: Date.now(),
    expiresAt: Date.now() + EXPIRY_MS,
    ...FIELDS_BY_STATE[state],
    ...overrides,
  };
}
