const LONG_NICKNAME = "Downhill Helmet Wide Cam";

async function scrollTo(app, text) {
  await app.page.getByText(text).first().scrollIntoViewIfNeeded();
}

module.exports = {
  async presets(app, capture) {
    await app.pairFirstCamera();
    await app.press("Presets");
    await app.waitForText("Cinematic");
    await capture("presets-list");
    await app.simulate("Slow replies");
    await app.press(/^Cinematic/, "radio");
    await capture("presets-loading-preset");
    await app.findControl("Start recording").waitFor();
    await app.simulate("Slow replies");
    await app.startRecording();
    await app.press("Presets");
    await capture("presets-recording");
    await app.simulate("Shutter button", "Power button");
    await app.waitForText("Wake the camera first");
    await capture("presets-with-alert");
    await app.press("Dismiss");
    await capture("presets-no-link");
    await app.simulate("Refuse preset query");
    await app.press("Wake");
    await app.waitForText("Could not read presets");
    await capture("presets-failed-with-cache");
    await app.simulate("Refuse preset query", "Delete presets");
    await app.press("Retry");
    await app.waitForText("No presets");
    await capture("presets-empty");
    await app.simulate("Refuse preset query", "Delete presets");
    await app.waitForText("Could not read presets");
    await capture("presets-failed");
  },

  async cameras(app, capture) {
    await app.pairFirstCamera();
    await app.press(/\. Cameras$/);
    await capture("cameras-one");
    await app.press("Rename: Helmet");
    await capture("cameras-rename");
    await app.press("Cancel");
    await app.press("Forget: Helmet");
    await capture("cameras-confirm-forget");
    await app.press("Cancel");
    await app.press("Back");
    await app.pairNextCamera("Handlebar", "GoPro 0937");
    await app.startRecording();
    await app.press(/\. Cameras$/);
    await capture("cameras-many");
    await app.press("Set active: Helmet");
    await capture("cameras-confirm-switch");
    await app.press("Switch");
    await app.press("Helmet, Connected. Cameras");
    await capture("cameras-may-still-be-recording");
  },

  async nicknames(app, capture) {
    await app.simulate("HERO11 Black Mini", "In range");
    await app.pairFirstCamera(LONG_NICKNAME);
    await capture("nickname-long");
    await app.pairNextCamera("🏂 Powder 🎥", "GoPro 0937");
    await capture("nickname-emoji");
    await app.pairNextCamera("كاميرا الخوذة", "GoPro 5611");
    await capture("nickname-arabic-single-mode");
    await app.press(/\. Cameras$/);
    await capture("nickname-list");
  },

  async settings(app, capture) {
    await app.pairFirstCamera();
    await app.press("Settings");
    await capture("settings");
    await app.press(/^Volume keys/);
    await capture("settings-volume-keys");
    await app.press("Cancel");
    await app.press(/^Theme/);
    await capture("settings-theme");
    await app.press("Cancel");
    await app.press(/^About/);
    await capture("about-compatibility");
    await scrollTo(app, "App icon shortcut");
    await capture("about-quick-actions");
    await scrollTo(app, "not affiliated");
    await capture("about-privacy");
  },
};
