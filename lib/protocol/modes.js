const GROUP_IDS = { video: 1000, photo: 1001, timelapse: 1002 };

/** The modes in the order that the camera shows them. */
export const MODES = Object.keys(GROUP_IDS);

export function getGroupId(mode) {
  return GROUP_IDS[mode];
}

/** Returns null for a preset group that is not one of `MODES`. */
export function findMode(groupId) {
  return MODES.find((mode) => GROUP_IDS[mode] === groupId) ?? null;
}
