import { Redirect, router, useNavigation } from "expo-router";
import { Card } from "../components/Card";
import { PresetListState } from "../components/presets/PresetListState";
import { PresetRow } from "../components/presets/PresetRow";
import { PresetsBanner } from "../components/presets/PresetsBanner";
import { Screen } from "../components/Screen";
import { useRemote, useSession } from "../components/useServices";
import { getCommandRefusal } from "../lib/camera/selectors";
import { MODE_LABELS } from "../lib/text/messages";

export default function PresetsScreen() {
  const navigation = useNavigation();
  const session = useSession();
  const mode = useRemote(({ status }) => status.mode);
  const activePresetId = useRemote(({ status }) => status.presetId);
  const pendingPresetId = useRemote((remote) => remote.pendingPresetId);
  const isDisabled = useRemote((remote) => getCommandRefusal(remote) !== null);
  // Without a reported mode, every preset is offered.
  const presets = useRemote((remote) =>
    remote.presets.filter((preset) => !mode || preset.mode === mode),
  );
  if (!session) return <Redirect href="/" />;

  async function loadPreset(preset) {
    const isConfirmed = await session.loadPreset(preset);
    // The rider may have left while the camera was answering.
    if (isConfirmed && navigation.isFocused()) router.back();
  }

  return (
    <Screen title={mode ? `${MODE_LABELS[mode]} presets` : "Presets"}>
      <PresetsBanner />
      {presets.length === 0 ? (
        <PresetListState />
      ) : (
        <Card role="radiogroup">
          {presets.map((preset) => (
            <PresetRow
              key={preset.id}
              preset={preset}
              isActive={preset.id === activePresetId}
              isLoading={preset.id === pendingPresetId}
              disabled={isDisabled}
              onPress={() => loadPreset(preset)}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
