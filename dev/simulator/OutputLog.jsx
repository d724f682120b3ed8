import dayjs from "dayjs";
import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { Section } from "../../components/Section";
import { ACTION_NAMES } from "../../test/fakes/camera/requests";

const MAX_ENTRY_COUNT = 5;

function describeCommand({ name, at, isAccepted }) {
  const result = isAccepted ? "accepted" : "rejected";
  return `${dayjs(at).format("HH:mm:ss")} ${name} ${isAccepted === null ? "pending" : result}`;
}

function describeNotification({ kind, title, body, shouldVibrate }) {
  return `${kind}${shouldVibrate ? ", vibrates" : ""}: ${title} (${body})`;
}

/** What the app has sent to `camera` and asked of the phone. */
export function OutputLog({ camera, outputs }) {
  const commands = camera.requestLog.filter(({ name }) => ACTION_NAMES.includes(name));
  const logs = [
    { name: "Commands", entries: commands.map(describeCommand), separator: "\n" },
    { name: "Haptics", entries: outputs.haptics, separator: ", " },
    { name: "Screen reader", entries: outputs.announcements, separator: ", " },
    { name: "Speech", entries: outputs.speech, separator: ", " },
    {
      name: "Notifications",
      entries: outputs.notifications.map(describeNotification),
      separator: "\n",
    },
    { name: "Screen kept awake", entries: outputs.isScreenKeptAwake ? ["yes"] : [] },
  ];

  return (
    <Section title="Log">
      {logs.map(({ name, entries, separator }) => (
        <View key={name}>
          <AppText variant="label">{name}</AppText>
          <AppText testID={`log-${name}`} variant="caption" tone="secondaryText">
            {entries.slice(-MAX_ENTRY_COUNT).join(separator) || "none"}
          </AppText>
        </View>
      ))}
    </Section>
  );
}
