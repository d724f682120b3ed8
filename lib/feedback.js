import { findCamera } from "./camera/selectors";
import {
  ALERT_MESSAGES,
  CONNECTION_LABELS,
  describeConfirmation,
  describeNotice,
} from "./text/messages";

const HAPTIC_TYPES = ["start", "stop", "photo", "hilight"];
// These notices contradict what the rider last heard from the app, so they count as alerts.
const ALERT_NOTICE_CODES = ["stopped", "stoppedUnobserved", "notRecording", "stillRecording"];

/** Turns a session's events into haptics, speech and alert notifications. */
export function createFeedback({ stores, haptics, speech, notifications }) {
  const { appStore, remoteStore, settingsStore } = stores;

  function speak(text) {
    if (settingsStore.getState().speech) speech.speak(text);
  }

  // In the foreground the banner shows the alert. It never vibrates: a haptic means confirmed.
  function raiseAlert({ title, detail }) {
    speak(title);
    const { isForeground, cameras } = appStore.getState();
    if (isForeground) return;
    const nickname = findCamera(cameras, remoteStore.getState().cameraId)?.nickname;
    notifications.postAlert({ title, body: [nickname, detail].filter(Boolean).join(" · ") });
  }

  function handleEvent(event) {
    switch (event.type) {
      case "alert":
        return raiseAlert(ALERT_MESSAGES[event.id]);
      case "notice":
        return ALERT_NOTICE_CODES.includes(event.notice.code)
          ? raiseAlert(describeNotice(event.notice))
          : speak(describeNotice(event.notice).title);
      case "unreachable":
        return speak(CONNECTION_LABELS.disconnected);
      default:
        if (HAPTIC_TYPES.includes(event.type) && settingsStore.getState().haptics) {
          haptics.play(event.type);
        }
        return speak(describeConfirmation(event));
    }
  }

  function start() {
    settingsStore.subscribe((settings, previousSettings) => {
      if (previousSettings.speech && !settings.speech) speech.stop();
    });
    appStore.subscribe((app, previousApp) => {
      const isRemoteHidden = previousApp.isRemoteVisible && !app.isRemoteVisible;
      if (isRemoteHidden && settingsStore.getState().speech) speech.stop();
    });
  }

  return { handleEvent, start };
}
