import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { StyleSheet } from "react-native";
import { Button } from "../Button";
import { IconTile } from "../IconTile";
import { MessageView } from "../MessageView";
import { Spinner } from "../Spinner";
import { useRemote, useSession } from "../useServices";

const MESSAGES = {
  cached: { title: "No presets yet", detail: "They appear once the camera is connected." },
  loading: { title: "Reading presets", detail: "Asking the camera for its list." },
  current: {
    title: "No presets",
    detail: "Create one for this mode on the camera, and it appears here.",
  },
  failed: { title: "Could not read presets", detail: "The shutter and the modes still work." },
};

/** Stands in for a list with no rows. */
export function PresetListState() {
  const session = useSession();
  const presetsState = useRemote((remote) => remote.presetsState);
  const illustration =
    presetsState === "loading" ? (
      <Spinner size={44} />
    ) : (
      <IconTile icon={SlidersHorizontal} size={88} fill="surface" />
    );

  return (
    <MessageView illustration={illustration} {...MESSAGES[presetsState]}>
      {presetsState === "failed" && (
        <Button label="Retry" onPress={() => session.refreshPresets()} style={styles.retry} />
      )}
    </MessageView>
  );
}

const styles = StyleSheet.create({
  retry: { marginTop: 16, minWidth: 180 },
});
