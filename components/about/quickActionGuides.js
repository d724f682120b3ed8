// `hiddenOn` is the platform that lacks the feature.
export const QUICK_ACTION_GUIDES = [
  {
    hiddenOn: "ios",
    title: "Home screen widget",
    caption: "Touch and hold the home screen, tap Widgets, then drag out Camera under Rollcue.",
  },
  {
    hiddenOn: "ios",
    title: "Quick Settings tile",
    caption: "Swipe down twice from the top, tap the pencil, then drag in Toggle Recording.",
  },
  {
    hiddenOn: "ios",
    title: "Notification buttons",
    caption:
      "While the camera is connected, Rollcue’s notification has Record or Stop, and HiLight. Allow notifications to see it.",
  },
  {
    title: "App icon shortcut",
    caption: "Touch and hold the Rollcue icon, then tap Toggle Recording.",
  },
  {
    hiddenOn: "android",
    title: "Home and Lock Screen widget",
    caption:
      "Touch and hold the Home Screen or Lock Screen, add a widget, then choose Camera under Rollcue. Needs iOS 17.",
  },
  {
    hiddenOn: "android",
    title: "Control Center",
    caption:
      "Open Control Center, tap +, then Add a Control, and choose Toggle Recording. Needs iOS 18.",
  },
  {
    hiddenOn: "android",
    title: "Action button",
    caption: "In Settings › Action Button, choose Shortcut, then Toggle Recording under Rollcue.",
  },
  {
    hiddenOn: "android",
    title: "Back Tap",
    caption:
      "In Shortcuts, save a shortcut with Rollcue’s Start Recording. Then pick it in Settings › Accessibility › Touch › Back Tap. It only starts, so a bump cannot stop your recording.",
  },
];
