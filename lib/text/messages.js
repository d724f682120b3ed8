import { CRITICAL_BATTERY_PERCENT, LOW_BATTERY_PERCENT } from "../camera/alertRules";
import { formatElapsed } from "./time";

// The wording that banners, notifications, speech and the widget share.

export const MODE_LABELS = { video: "Video", photo: "Photo", timelapse: "Time Lapse" };

export const CONNECTION_LABELS = {
  connected: "Connected",
  connecting: "Connecting",
  disconnected: "Not connected",
  asleep: "Asleep",
};

export const UNCERTAIN_TEXT = "Camera may still be recording";

export const ALERT_MESSAGES = {
  linkLost: { title: "Connection lost", detail: UNCERTAIN_TEXT },
  cardMissing: { title: "No card in the camera", detail: "Insert a card to record." },
  cardFull: { title: "Card is full", detail: "Swap the card or delete footage." },
  cardError: { title: "Card error", detail: "Reinsert the card, or try another." },
  cardSlow: { title: "Card is too slow", detail: "Use a lower resolution or a faster card." },
  overheating: { title: "Camera is overheating", detail: "It may stop recording to cool down." },
  tooCold: { title: "Camera is too cold", detail: "It may turn off. Warm it up if you can." },
  batteryLow: {
    title: "Battery is low",
    detail: `The camera has ${LOW_BATTERY_PERCENT}% or less.`,
  },
  batteryCritical: {
    title: "Battery is almost empty",
    detail: `The camera has ${CRITICAL_BATTERY_PERCENT}% or less.`,
  },
  videoLow: { title: "Under 5 minutes of video left", detail: "The card is almost full." },
};

const REASONS = {
  cardMissing: "There is no card in the camera.",
  cardFull: "The card is full.",
  cardError: "The card has an error.",
  cardSlow: "The card is too slow.",
  overheating: "The camera overheated.",
  tooCold: "The camera is too cold.",
  batteryEmpty: "The battery is empty.",
};

const NOTICE_TITLES = {
  notConfirmed: "Camera did not confirm",
  startedLate: "Camera started late",
  notRecording: "Camera is not recording",
  stillRecording: "Camera is still recording",
  stoppedUnobserved: "Camera stopped recording",
  stopRecordingFirst: "Stop recording first",
  stillSaving: "Camera is still saving",
  startPending: "Camera is about to start",
  wakeFirst: "Wake the camera first",
  connectFirst: "Connect to the camera first",
};

export function describeLastConfirmation(elapsedSec) {
  return `Last confirmed ${formatElapsed(elapsedSec)} into the recording`;
}

/** Returns `{ title, detail }`; `detail` is null when the title says all that is known. */
export function describeNotice({ code, reason, elapsedSec }) {
  const detail = REASONS[reason] ?? null;
  switch (code) {
    case "stopped":
      return { title: `Camera stopped recording after ${formatElapsed(elapsedSec)}`, detail };
    case "stoppedUnobserved":
      return { title: NOTICE_TITLES[code], detail: detail ?? describeLastConfirmation(elapsedSec) };
    case "startedLate":
    case "stillRecording":
      // A reason explains only why the camera is not recording.
      return { title: NOTICE_TITLES[code], detail: null };
    default:
      return { title: NOTICE_TITLES[code], detail };
  }
}

/** Describes a command that the camera has confirmed. */
export function describeConfirmation({ type, count, mode }) {
  const texts = {
    start: "Recording",
    stop: "Stopped",
    photo: "Photo taken",
    hilight: `HiLight ${count}`,
    mode: MODE_LABELS[mode],
  };
  return texts[type];
}
