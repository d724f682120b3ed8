const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");
const WIDGET_FONT_PATHS = require("./widgetFonts");

/** An extension cannot use the app's fonts. Xcode bundles every file in the target's directory. */
module.exports = function withIosWidgetFonts(config) {
  return withDangerousMod(config, [
    "ios",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const fontDirectory = path.join(projectRoot, "targets/widget/fonts");
      await fs.mkdir(fontDirectory, { recursive: true });
      for (const fontPath of WIDGET_FONT_PATHS) {
        const outputPath = path.join(fontDirectory, path.basename(fontPath));
        await fs.copyFile(path.join(projectRoot, fontPath), outputPath);
      }
      return modConfig;
    },
  ]);
};
