// Each scenario starts from a fresh install. `capture(name)` saves the current state.
module.exports = {
  async launch(app, capture) {
    await capture("empty-ready");
    await app.simulate("Bluetooth off");
    await capture("empty-bluetooth-off");
    await app.simulate("Permission denied");
    await capture("empty-access-needed");
    await app.relaunch("Slow launch");
    await capture("launch-splash");
    await app.waitForText("No cameras paired");
    await app.relaunch("Newer database");
    await app.waitForText("Update Rollcue");
    await capture("launch-newer-database");
    await app.relaunch("Damaged database");
    await app.waitForText("Could not open your cameras");
    await capture("launch-storage-error");
    await app.press("Erase and start over");
    await capture("launch-confirm-erase");
    await app.press("Erase");
    await app.waitForText("No cameras paired");
    await app.page.goto(new URL("/unknown", app.page.url()).href);
    await app.waitForText("Nothing here");
    await capture("launch-unknown-route");
    await app.press("Go to the remote");
    await app.pairFirstCamera();
    await app.press("Simulator");
    await app.page.getByText("Crash screen").click();
    await app.findControl("Simulator").dispatchEvent("click");
    await app.waitForText("Something went wrong");
    await capture("launch-unexpected-error");
  },

  async pairing(app, capture) {
    await app.simulate("MAX 2", "Pairing mode");
    await app.press("Pair camera");
    await app.waitForText("GoPro 0937");
    await capture("pairing-results");
    await app.press(/^GoPro 0937/);
    await app.waitForText("GoPro 4821");
    await app.waitForText("Pairing failed — try again in pairing mode");
    await capture("pairing-failed");
    await app.simulate("LIT HERO", "In range");
    await app.press(/^GoPro 8870/);
    await app.waitForText("Model not supported");
    await capture("pairing-model-not-supported");
    await app.simulate("Bluetooth off");
    await capture("pairing-bluetooth-off");
    await app.simulate("Bluetooth off", "HERO12 Black", "Stop responding");
    await app.press(/^GoPro 4821/);
    await capture("pairing-connecting");
    await app.simulate("Stop responding");
    await app.waitForText("Name your camera");
    await capture("pairing-nickname");
    await app.page.getByLabel("Nickname").fill("The camera on the front of my helmet");
    await capture("pairing-nickname-invalid");
    await app.press("Back");
    await capture("pairing-confirm-leave");
  },

  async emptyScan(app, capture) {
    await app.simulate("In range", "MAX 2", "In range");
    await app.press("Pair camera");
    await capture("pairing-scanning");
    await app.waitForText("No cameras found");
    await capture("pairing-none-found");
  },
};
