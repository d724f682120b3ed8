const ALERTS = [
  ["Overheat", "alert-overheating"],
  ["Too cold", "alert-too-cold"],
  ["Battery 20%", "alert-battery-20"],
  ["Battery 10%", "alert-battery-10"],
  ["4 min left", "alert-video-low"],
  ["Slow card", "alert-card-slow"],
  ["Remove card", "card-missing"],
  ["Fill card", "card-full"],
  ["Card error", "card-error"],
];

module.exports = {
  async recording(app, capture) {
    await app.pairFirstCamera();
    await app.waitForText("Standard");
    await capture("remote-idle-video");
    await app.press("Photo", "radio");
    await app.waitForText("SuperPhoto");
    await capture("remote-idle-photo");
    await app.press("Time Lapse", "radio");
    await app.waitForText("TimeWarp");
    await capture("remote-idle-timelapse");
    await app.press("Video", "radio");
    await app.waitForText("Standard");
    await app.startRecording();
    await app.press("HiLight");
    await app.waitForElapsed(2);
    await app.press("HiLight");
    await app.waitForElapsed(17);
    await capture("remote-recording");
    await app.simulate("Skip an hour");
    await capture("remote-recording-over-an-hour");
    await app.press("Lock screen");
    await capture("remote-touch-lock");
    await app.simulate("Overheat");
    await capture("remote-recording-with-alert");
    await app.simulate("Stop by itself");
    await capture("remote-stopped-by-itself");
  },

  async unconfirmed(app, capture) {
    await app.pairFirstCamera();
    await app.simulate("Delay acknowledgement 6 s");
    await app.press("Start recording");
    await capture("remote-starting");
    await app.waitForText("Camera did not confirm");
    await capture("remote-start-not-confirmed");
    await app.simulate("Start 6 s late");
    await app.press("Start recording");
    await app.waitForText("Camera started late");
    await capture("remote-started-late");
    await app.simulate("Delay acknowledgement 6 s");
    await app.press("Stop recording");
    await capture("remote-stopping");
    await app.waitForText("Camera did not confirm");
    await capture("remote-stop-not-confirmed");
    await app.simulate("Delay acknowledgement 6 s", "Slow save");
    await app.press("Stop recording");
    await app.waitForText("Saving…");
    await capture("remote-saving");
  },

  async linkLoss(app, capture) {
    await app.pairFirstCamera();
    await app.startRecording();
    await app.waitForElapsed(4);
    await app.simulate("In range");
    await app.waitForText("Could not reach the camera");
    await capture("remote-uncertain-with-hint");
    await app.waitForText(/^Next try in [5-8]s$/);
    await app.press("Dismiss");
    await capture("remote-uncertain");
    await app.simulate("Omit encoding", "In range");
    await app.waitForText("Status unknown");
    await capture("remote-uncertain-status-absent");
  },

  async connection(app, capture) {
    await app.pairFirstCamera();
    await app.press("Sleep");
    await app.waitForText("Asleep");
    await capture("remote-asleep");
    await app.press("Photo", "radio");
    await capture("remote-refusal");
    await app.simulate("Slow boot");
    await app.press("Start recording");
    await capture("remote-waking");
    await app.press("Stop recording");
    await app.simulate("Omit battery");
    await app.waitForText("—");
    await capture("remote-unknown-battery");
    await app.simulate("Bluetooth off");
    await capture("remote-bluetooth-off");
    await app.simulate("Permission denied");
    await capture("remote-access-needed");
    await app.simulate("In range", "Permission denied");
    await capture("remote-connecting");
    await app.waitForText("Could not reach the camera");
    await app.waitForText("Connecting");
    await app.waitForText("Not connected");
    await capture("remote-not-connected");
    await app.simulate("Factory reset", "In range");
    await app.findControl("Pair again").waitFor();
    await capture("remote-bond-lost");
  },

  async alerts(app, capture) {
    await app.pairFirstCamera();
    for (const [label, stateName] of ALERTS) {
      await app.simulate(label);
      await capture(`remote-${stateName}`);
      await app.simulate(label);
    }
    await app.simulate("Storage full", "Mode button");
    await capture("remote-storage-error");
  },

  async widget(app, capture) {
    await app.simulate("App in background");
    await capture("widget-no-camera");
    await app.press("Open Rollcue");
    await app.pairFirstCamera();
    await app.simulate("App in background");
    await capture("widget-connected");
    await app.press("Widget toggle");
    await app.waitForText("Recording?");
    await capture("widget-recording-in-background");
    await app.press("Open Rollcue");
    await app.press("Simulator");
    await app.page.getByTestId("widget").scrollIntoViewIfNeeded();
    await capture("widget-recording");
    await app.press("Simulator");
    await app.press("Stop recording");
    await app.press("Sleep");
    await app.waitForText("Asleep");
    await app.simulate("App in background");
    await capture("widget-asleep");
    await app.press("Widget toggle");
    await app.waitForText("Recording?");
    await app.press("Stop");
    await app.waitForText("Stopped");
    await app.simulate("Bluetooth off");
    await capture("widget-not-connected");
  },
};
