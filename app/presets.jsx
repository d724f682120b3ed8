import { Redirect, router, useNavigation } from "expo-router";
import { CardSegment } from "../components/CardSegment";
import { ListScreen } from "../components/ListScreen";
import { PresetListState } from "../components/presets/PresetListState";
import { PresetRow } from "../components/presets/PresetRow";
import { PresetsBanner } from "../components/presets/PresetsBanner";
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

  function renderPreset({ item: preset, index }) {
    return (
      <CardSegment isFirst={index === 0} isLast={index === presets.length - 1}>
        <PresetRow
          preset={preset}
          isActive={preset.id === activePresetId}
          isLoading={preset.id === pendingPresetId}
          disabled={isDisabled}
          onPress={() => loadPreset(preset)}
        />
      </CardSegment>
    );
  }

  return (
    <ListScreen
      title={mode ? `${MODE_LABELS[mode]} presets` : "Presets"}
      banner={<PresetsBanner />}
      data={presets}
      keyExtractor={({ id }) => String(id)}
      renderItem={renderPreset}
      ListEmptyComponent={PresetListState}
    />
  );
}
