import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { warnOnFailure } from "./warnOnFailure";

// Posting under the same identifier replaces the earlier notification on both platforms.
const CONFIRMATION_IDENTIFIER = "confirmation";
const VIBRATION_PATTERN_MS = [0, 400];

// Android freezes a channel's sound and vibration at creation; a change needs a new id.
const ANDROID_CHANNELS = {
  confirmations: {
    name: "Confirmations",
    description: "Vibrates when the camera confirms Toggle Recording.",
    importance: Notifications.AndroidImportance.HIGH,
    sound: null,
    enableVibrate: true,
    vibrationPattern: VIBRATION_PATTERN_MS,
  },
  silentConfirmations: {
    name: "Silent confirmations",
    description: "Confirms Toggle Recording without vibration.",
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  },
  // A vibration means that the camera confirmed a command, so an alert has only the default sound.
  alerts: {
    name: "Camera alerts",
    description: "Recording stopped, connection lost, low battery and card problems.",
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: false,
  },
};

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  // This permits sound, and on Android vibration; each notification's content still decides.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createChannel(channelId) {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(channelId, ANDROID_CHANNELS[channelId]);
  }
}

/** Local notifications only. Without the permission, the system discards them. */
export function createNotifications() {
  let hasForegroundHandler = false;

  function postNotification(channelId, request) {
    return warnOnFailure(`Notification "${request.content.title}" on ${channelId}`, async () => {
      if (!hasForegroundHandler) {
        Notifications.setNotificationHandler({
          handleNotification: async () => FOREGROUND_BEHAVIOR,
        });
        hasForegroundHandler = true;
      }
      // A headless launch posts without a preceding requestPermission.
      await createChannel(channelId);
      await Notifications.scheduleNotificationAsync({ ...request, trigger: { channelId } });
    });
  }

  function requestPermission() {
    return warnOnFailure("Notification permission request", async () => {
      await Promise.all(Object.keys(ANDROID_CHANNELS).map(createChannel));
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (!granted && canAskAgain) {
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        });
      }
    });
  }

  function postConfirmation({ title, body, shouldVibrate }) {
    // iOS vibrates only for a notification with sound. `vibrate` serves Android 7, without channels.
    const feedback = shouldVibrate
      ? { sound: true, vibrate: VIBRATION_PATTERN_MS }
      : { sound: false };
    return postNotification(shouldVibrate ? "confirmations" : "silentConfirmations", {
      identifier: CONFIRMATION_IDENTIFIER,
      content: { title, body, ...feedback },
    });
  }

  function postAlert({ title, body }) {
    return postNotification("alerts", { content: { title, body, sound: true } });
  }

  return { requestPermission, postConfirmation, postAlert };
}
