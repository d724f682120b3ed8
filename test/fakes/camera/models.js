// The fake camera takes every id and byte from Open GoPro, never from lib/protocol, so that a
// wrong constant there cannot agree with itself.

export const GROUP_IDS = { video: 1000, photo: 1001, timelapse: 1002 };

const MODEL_DEFAULTS = {
  groupIds: Object.values(GROUP_IDS),
  unsupportedStatusIds: [],
  // Resolution, frame rate and lens.
  captionSettingIds: [2, 3, 121],
  hardwareInfoTrailerSize: 11,
  packetSize: 20,
};

const MODELS = {
  55: {
    name: "HERO9 Black",
    firmware: "HD9.01.01.72.00",
    unsupportedStatusIds: [111, 112, 114],
    hardwareInfoTrailerSize: 16,
  },
  57: { name: "HERO10 Black", firmware: "H21.01.01.62.00" },
  58: { name: "HERO11 Black", firmware: "H22.01.02.32.00" },
  60: {
    name: "HERO11 Black Mini",
    firmware: "H22.03.02.50.00",
    groupIds: [GROUP_IDS.video],
    unsupportedStatusIds: [34, 106],
  },
  62: { name: "HERO12 Black", firmware: "H23.01.02.32.00" },
  64: { name: "MAX 2", firmware: "H24.02.01.22.00", packetSize: 514 },
  65: { name: "HERO13 Black", firmware: "H24.01.02.04.00", captionSettingIds: [2, 234, 229] },
  // Rollcue does not support this model.
  70: { name: "LIT HERO", firmware: "H25.03.01.10.00" },
};

export function getFakeModel(modelId) {
  return { ...MODEL_DEFAULTS, ...MODELS[modelId] };
}

/** Returns `[{ id, groupId, titleId, customName, settings: [[settingId, value]] }]`. */
export function createFactoryPresets(model) {
  const [resolutionId, frameRateId, lensId] = model.captionSettingIds;
  const createVideoPreset = (id, titleId, resolution, frameRate, lens) => ({
    id,
    groupId: GROUP_IDS.video,
    titleId,
    settings: [
      [resolutionId, resolution],
      [frameRateId, frameRate],
      [lensId, lens],
    ],
  });
  const { photo, timelapse } = GROUP_IDS;
  return [
    createVideoPreset(0, 1, 1, 5, 0),
    createVideoPreset(1, 0, 4, 5, 3),
    createVideoPreset(2, 2, 1, 10, 4),
    createVideoPreset(3, 11, 9, 0, 0),
    { ...createVideoPreset(6, 94, 1, 8, 0), customName: "Powder day" },
    { id: 65536, groupId: photo, titleId: 70, settings: [[122, 101]] },
    { id: 65537, groupId: photo, titleId: 5, settings: [[122, 101]] },
    { id: 65538, groupId: photo, titleId: 6, settings: [[122, 102]] },
    { id: 131072, groupId: timelapse, titleId: 7, settings: [[2, 1]] },
    { id: 131073, groupId: timelapse, titleId: 76, settings: [[2, 100]] },
    { id: 131074, groupId: timelapse, titleId: 9, settings: [[5, 15]] },
  ].filter(({ groupId }) => model.groupIds.includes(groupId));
}
