const RESOLUTIONS = {
  1: "4K",
  4: "2.7K",
  6: "2.7K 4:3",
  7: "1440",
  9: "1080",
  12: "720",
  18: "4K 4:3",
  21: "5.6K",
  24: "5K",
  25: "5K 4:3",
  26: "5.3K 8:7",
  27: "5.3K 4:3",
  28: "4K 8:7",
  31: "8K",
  35: "5.3K 21:9",
  36: "4K 21:9",
  37: "4K 1:1",
  38: "900",
  39: "4K spherical",
  40: "8K 4:3",
  44: "1440 4:3",
  100: "5.3K",
  107: "5.3K 8:7",
  108: "4K 8:7",
  109: "4K 9:16",
  110: "1080 9:16",
  111: "2.7K 4:3",
  112: "4K 4:3",
  113: "5.3K 4:3",
};

const FRAME_RATES = {
  0: "240",
  1: "120",
  2: "100",
  3: "90",
  5: "60",
  6: "50",
  8: "30",
  9: "25",
  10: "24",
  13: "200",
  15: "400",
  16: "360",
  17: "300",
  18: "480",
  19: "960",
  20: "800",
};

const VIDEO_LENSES = {
  0: "Wide",
  2: "Narrow",
  3: "SuperView",
  4: "Linear",
  7: "Max SuperView",
  8: "Linear + Horizon Leveling",
  9: "HyperView",
  10: "Linear + Horizon Lock",
  11: "Max HyperView",
  12: "Ultra SuperView",
  13: "Ultra Wide",
  14: "Ultra Linear",
  104: "Ultra HyperView",
};

const STILL_LENSES = {
  0: "Wide",
  10: "Linear",
  15: "Wide",
  19: "Narrow",
  27: "Wide",
  28: "Linear",
  31: "Wide",
  32: "Linear",
  37: "Linear",
  38: "Linear",
  39: "Wide",
  40: "Ultra Wide",
  41: "Ultra Wide",
  44: "Ultra Linear",
  100: "Max SuperView",
  101: "Wide",
  102: "Linear",
};

const ASPECT_RATIOS = { 0: "4:3", 1: "16:9", 3: "8:7", 4: "9:16", 5: "21:9", 6: "1:1" };

const PHOTO_OUTPUTS = { 0: "Standard", 1: "Raw", 2: "HDR", 3: "SuperPhoto" };

const TIME_LAPSE_INTERVALS = {
  0: "0.5 s",
  1: "1 s",
  2: "2 s",
  3: "5 s",
  4: "10 s",
  5: "30 s",
  6: "60 s",
  7: "2 min",
  8: "5 min",
  9: "30 min",
  10: "60 min",
  11: "3 s",
  12: "4 s",
  13: "15 s",
  14: "20 s",
  15: "Auto",
};

const LABELS_BY_SETTING_ID = {
  2: RESOLUTIONS,
  3: FRAME_RATES,
  5: TIME_LAPSE_INTERVALS,
  108: ASPECT_RATIOS,
  121: VIDEO_LENSES,
  122: STILL_LENSES,
  123: STILL_LENSES,
  125: PHOTO_OUTPUTS,
  192: ASPECT_RATIOS,
  // Undocumented. HERO13 sends it in the lens position, with the values of setting 121.
  229: VIDEO_LENSES,
  232: ASPECT_RATIOS,
  233: ASPECT_RATIOS,
  234: FRAME_RATES,
};

/** Joins the labels of the caption settings in wire order, omitting unknown ids and values. */
export function formatCaption(settings) {
  return settings
    .filter(({ isCaption }) => isCaption)
    .map(({ id, value }) => LABELS_BY_SETTING_ID[id]?.[value])
    .filter(Boolean)
    .join(" · ");
}
