import { View } from "react-native";
import { AppText } from "../../components/AppText";
import { getFakeModel } from "../../test/fakes/camera/models";
import { getCameraControls } from "./cameraControls";
import { ControlGroup } from "./ControlGroup";
import { useRefresh } from "./useRefresh";

function describeCamera(camera) {
  const { name, power } = camera.state;
  const link = camera.isLinked() ? "linked" : "no link";
  return `${name}: ${power}, ${link}, ${camera.isRecording() ? "recording" : "not recording"}`;
}

export function CameraPanel({ cameras, camera, onSelectCamera }) {
  const refresh = useRefresh();
  const choices = cameras.map((choice) => ({
    label: getFakeModel(choice.state.modelId).name,
    isOn: choice === camera,
    onPress: () => onSelectCamera(choice),
  }));

  return (
    <View testID="simulator-panel">
      <ControlGroup title="Simulated camera" controls={choices} onChange={refresh}>
        <AppText testID="camera-state" variant="label" tone="warning">
          {describeCamera(camera)}
        </AppText>
      </ControlGroup>
      {getCameraControls(camera).map((group) => (
        <ControlGroup key={group.title} {...group} onChange={refresh} />
      ))}
    </View>
  );
}
