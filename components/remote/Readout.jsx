import { router } from "expo-router";
import Settings from "lucide-react-native/icons/settings";
import { StyleSheet, View } from "react-native";
import { REMOTE_TARGET_SIZE } from "../../assets/themes/metrics";
import { TEXT_VARIANTS } from "../../assets/themes/typography";
import {
  getActivePreset,
  isRecordingConfirmed,
  isRecordingUncertain,
} from "../../lib/camera/selectors";
import { MODE_LABELS, UNCERTAIN_TEXT } from "../../lib/text/messages";
import { AppText } from "../AppText";
import { IconButton } from "../IconButton";
import { useAnnouncement } from "../useAnnouncement";
import { useRemote } from "../useServices";
import { RecordingTimer } from "./RecordingTimer";
import { UNKNOWN_VALUE } from "./statusCells";
import { UncertainReadout } from "./UncertainReadout";

const ANNOUNCEMENTS = { idle: "Not recording", recording: "Recording", uncertain: UNCERTAIN_TEXT };
const MAX_FULL_SIZE_LENGTH = 13;

function selectReadout(remote) {
  const { recording, status } = remote;
  const preset = getActivePreset(remote);
  if (isRecordingUncertain(recording)) return { kind: "uncertain" };
  if (!isRecordingConfirmed(recording)) {
    return { kind: "idle", title: preset?.name ?? UNKNOWN_VALUE, caption: preset?.caption };
  }
  const caption = [MODE_LABELS[status.mode], preset?.name].filter(Boolean).join(" · ");
  return { kind: "recording", caption: recording.phase === "stopping" ? "Stopping…" : caption };
}

/** The large text above the dial: the preset, the timer, or the warning after link loss. */
export function Readout({ layout }) {
  const { kind, title, caption } = useRemote(selectReadout);
  const isLocked = useRemote((remote) => remote.isTouchLocked);
  const containerStyle = [styles.readout, { height: layout.readoutHeight }];
  useAnnouncement(ANNOUNCEMENTS[kind], { shouldAnnounceFirst: false });

  if (kind === "uncertain") {
    return (
      <View style={containerStyle}>
        <UncertainReadout layout={layout} />
      </View>
    );
  }

  const titleScale =
    Math.max(layout.textScale, 0.8) * (title?.length > MAX_FULL_SIZE_LENGTH ? 0.7 : 1);
  return (
    <View style={containerStyle}>
      <View accessible style={styles.text}>
        {kind === "recording" ? (
          <RecordingTimer textScale={layout.textScale} />
        ) : (
          <AppText
            variant="preset"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ fontSize: TEXT_VARIANTS.preset.fontSize * titleScale }}
          >
            {title}
          </AppText>
        )}
        {Boolean(caption) && (
          <AppText
            variant={layout.isCompact ? "label" : "subtitle"}
            tone="secondaryText"
            numberOfLines={kind === "idle" ? 2 : 1}
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
      </View>
      <IconButton
        label="Presets"
        icon={Settings}
        disabled={isLocked}
        onPress={() => router.navigate("/presets")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1, marginLeft: REMOTE_TARGET_SIZE, paddingHorizontal: 4, alignItems: "center" },
  caption: { textAlign: "center" },
});
